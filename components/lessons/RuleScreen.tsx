import type { ReactElement, ReactNode } from 'react';
import { SpeakerButton } from '@/components/play/SpeakerButton';
import { LostScreen } from '@/components/shell/Mishaps';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Button, Card, Marked, Screen, Txt, type Tone } from '@/components/ui';
import { inTurn, spoken } from '@/domain/questions/spoken';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { GRADES, type Grade, type Notion } from '@/types/content';
import { ConjugationTable } from './ConjugationTable';
import { LessonText } from './LessonText';
import { PractiseButton } from './PractiseButton';
import { WorkedExample } from './WorkedExample';

interface RuleScreenProps {
  /** The notion's id. */
  id: string;
  onBack: () => void;
  /** Gives the lesson its « M’entraîner » button. */
  onPractise?: () => void;
  /** The voice reads the lesson unasked. */
  readsAloud?: boolean;
  /** Shown under the title. */
  children?: ReactNode;
}

/** The tables are left out: their endings are mostly silent. */
const spokenLesson = ({ title, worked, ruleText, check, examples }: Notion): string =>
  inTurn(
    [title, worked.example, ...worked.steps, ...ruleText.split('\n\n'), check, ...examples].map(
      spoken,
    ),
  );

function Part({ title, tone, text }: { title: string; tone?: Tone; text: string }): ReactElement {
  return (
    <Card tone={tone}>
      <Txt kind="heading" role="heading" color={tone}>
        {title}
      </Txt>
      <LessonText>{text}</LessonText>
    </Card>
  );
}

function Lesson({
  id,
  grade,
  onBack,
  onPractise,
  readsAloud,
  children,
}: RuleScreenProps & { grade: Grade }): ReactElement {
  const t = useWording();
  const bank = useBank(grade);
  const notion = bank?.notionById.get(id);
  if (!notion) return bank ? <LostScreen /> : <Waiting />;

  const speech = spokenLesson(notion);
  const understood = (
    <Button
      look={onPractise ? 'outlined' : 'main'}
      icon="checkmark"
      label={t('explore.understood')}
      onPress={onBack}
    />
  );
  return (
    <Screen
      testID="lesson"
      header={
        <TopBar title={t(`common.subjects.${notion.subject}`)} back={onBack}>
          <SpeakerButton text={speech} unasked={readsAloud ? speech : undefined} />
        </TopBar>
      }
      footer={onPractise ? <PractiseButton onPress={onPractise} /> : understood}
    >
      <Marked kind="title" role="heading" color="good">
        {notion.title}
      </Marked>
      {children}
      <WorkedExample worked={notion.worked} />
      {notion.tables.map((table, i) => (
        <ConjugationTable key={i} {...table} />
      ))}
      <Part title={t('year.lessons.rule')} text={notion.ruleText} />
      <Part title={t('explore.check')} tone="warm" text={notion.check} />
      <Part title={t('explore.examples')} tone="info" text={notion.examples.join('\n\n')} />
      {onPractise && understood}
    </Screen>
  );
}

export function RuleScreen(props: RuleScreenProps): ReactElement {
  const grade = GRADES.find((name) => props.id.startsWith(`${name.toLowerCase()}.`));
  return grade ? <Lesson {...props} grade={grade} /> : <LostScreen />;
}
