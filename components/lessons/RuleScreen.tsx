import type { ReactElement } from 'react';
import { SpeakerButton } from '@/components/play/SpeakerButton';
import { LostScreen } from '@/components/shell/Mishaps';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Button, Card, Screen, Txt } from '@/components/ui';
import { speakable } from '@/domain/questions/reading';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { GRADES, type Grade } from '@/types/content';
import { LessonText } from './LessonText';

interface RuleScreenProps {
  /** The notion's id. */
  id: string;
  onBack: () => void;
}

function Lesson({ id, grade, onBack }: RuleScreenProps & { grade: Grade }): ReactElement {
  const t = useWording();
  const bank = useBank(grade);
  const notion = bank?.notionById.get(id);
  if (!notion) return bank ? <LostScreen /> : <Waiting />;
  return (
    <Screen
      testID="lesson"
      header={
        <TopBar title={t(`common.subjects.${notion.subject}`)} back={onBack}>
          <SpeakerButton text={speakable([notion.ruleText, notion.check].join(' '))} />
        </TopBar>
      }
      footer={<Button icon="checkmark" label={t('explore.understood')} onPress={onBack} />}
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

export function RuleScreen({ id, onBack }: RuleScreenProps): ReactElement {
  const grade = GRADES.find((name) => id.startsWith(`${name.toLowerCase()}.`));
  return grade ? <Lesson id={id} grade={grade} onBack={onBack} /> : <LostScreen />;
}
