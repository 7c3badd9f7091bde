import { useLocalSearchParams, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { SpeakerButton } from '@/components/play/SpeakerButton';
import { LostScreen } from '@/components/shell/Mishaps';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Button, Card, Screen, Txt } from '@/components/ui';
import { speakable } from '@/domain/questions/reading';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { GRADES, type Grade } from '@/types/content';
import { LessonText } from './LessonText';

function Lesson({ id, grade }: { id: string; grade: Grade }): ReactElement {
  const t = useWording();
  const back = useSegments()[0] === 'parent' ? '/parent' : '/lessons';
  const bank = useBank(grade);
  const notion = bank?.notionById.get(id);
  if (!notion) return bank ? <LostScreen /> : <Waiting />;
  return (
    <Screen
      testID="lesson"
      header={
        <TopBar title={t(`common.subjects.${notion.subject}`)} back={back}>
          <SpeakerButton text={speakable([notion.ruleText, notion.check].join(' '))} />
        </TopBar>
      }
      footer={
        <Button icon="checkmark" label={t('explore.understood')} onPress={() => goBack(back)} />
      }
    >
      <Txt kind="title" role="heading" color="good" french>
        {notion.title}
      </Txt>
      <Card>
        <LessonText>{notion.ruleText}</LessonText>
      </Card>
      <Card tone="warm">
        <Txt kind="heading" color="warm">
          {t('explore.check')}
        </Txt>
        <LessonText>{notion.check}</LessonText>
      </Card>
      <Card tone="info">
        <Txt kind="heading" color="info">
          {t('explore.examples')}
        </Txt>
        <LessonText>{notion.examples.join('\n\n')}</LessonText>
      </Card>
    </Screen>
  );
}

export function RuleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const grade = GRADES.find((name) => id.startsWith(`${name.toLowerCase()}.`));
  return grade ? <Lesson id={id} grade={grade} /> : <LostScreen />;
}
