import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PractiseButton } from '@/components/lessons/PractiseButton';
import { IconTile, Row } from '@/components/ui';
import { plainText } from '@/domain/questions/markup';
import type { Outcome } from '@/domain/round/outcome';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { openLesson, openPractice } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { Medallion } from './Medallion';

/** Of each kind, those that gained most. More would bury the mistakes. */
const MOST_MEDALS = 2;

/** The notions whose state the round really changed, and the one that most needs practice. */
export function NotionNews({
  outcome: { acquired, recovered, toReview },
}: {
  outcome: Outcome;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const bank = useBank(useChild().grade);
  const titleOf = (id: string): string => plainText(bank?.notionById.get(id)?.title ?? '');

  return (
    <>
      {acquired.slice(0, MOST_MEDALS).map((id) => (
        <Medallion
          key={id}
          testID="acquired"
          picture="🏅"
          title={t('play.acquired')}
          body={titleOf(id)}
        />
      ))}
      {recovered.slice(0, MOST_MEDALS).map((id) => (
        <Medallion
          key={id}
          testID="improved"
          picture="🌱"
          title={t('play.improved')}
          body={titleOf(id)}
        />
      ))}
      {toReview && (
        <View style={tw`gap-2`}>
          <Row
            testID="toReview"
            title={t('play.toReview')}
            detail={titleOf(toReview)}
            picture={<IconTile icon="flag" color="orange" />}
            onPress={() => openLesson(toReview)}
          />
          <PractiseButton
            testID="practise"
            look="outlined"
            onPress={() => openPractice(toReview)}
          />
        </View>
      )}
    </>
  );
}
