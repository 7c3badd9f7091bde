import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { IconTile, Pill, Row, Screen, Txt } from '@/components/ui';
import { SUBJECT_BADGES } from '@/constants/modes';
import { isWeak } from '@/domain/learner/learner';
import { useChild } from '@/hooks/useChild';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { SUBJECTS } from '@/types/content';

const NOTIONS_IN_VIEW = 8;

export function LessonList(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { grade, learner } = useChild();
  const bank = useBank(grade);
  const firstFrame = useFirstFrame();
  if (!bank) return <Waiting />;
  const notions = bank.notions.slice(0, firstFrame ? NOTIONS_IN_VIEW : undefined);
  const subjects = SUBJECTS.filter((subject) =>
    notions.some((notion) => notion.subject === subject),
  );
  return (
    <Screen aboveTabs header={<TopBar title={t('explore.lessonsOf', { grade })} />}>
      {subjects.map((subject) => (
        <View key={subject} style={tw`gap-2 pb-3`}>
          <View style={tw`flex-row items-center gap-3`}>
            <IconTile {...SUBJECT_BADGES[subject]} size={36} />
            <Txt kind="heading" role="heading" style={tw`flex-1`}>
              {t(`common.subjects.${subject}`)}
            </Txt>
          </View>
          {notions
            .filter((notion) => notion.subject === subject)
            .map(({ id, title }) => (
              <Row
                key={id}
                testID={`notion-${id}`}
                title={title}
                detail={id in learner.mastery ? undefined : t('explore.unpractised')}
                trailing={
                  isWeak(learner.mastery[id]) ? (
                    <Pill tone="warm" icon="flag" label={t('explore.weak')} />
                  ) : undefined
                }
                onPress={() => openLesson(id)}
              />
            ))}
        </View>
      ))}
    </Screen>
  );
}
