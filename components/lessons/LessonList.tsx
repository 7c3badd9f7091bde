import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { inFrench, ItemSpeaker } from '@/components/play/SpeakerButton';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { IconTile, Meter, Options, Screen, Txt } from '@/components/ui';
import { SUBJECT_BADGES } from '@/constants/modes';
import { closureOf } from '@/domain/learner/openNotions';
import { countInState, notionState } from '@/domain/learner/progress';
import type { Bank } from '@/domain/questions/bank';
import { plainText } from '@/domain/questions/markup';
import { isLearningToRead } from '@/domain/questions/reading';
import { spoken } from '@/domain/questions/spoken';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { openLesson, openPractice } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { GRADES, SUBJECTS, type Grade, type Notion } from '@/types/content';
import { NextLessonCard } from './NextLessonCard';
import { NotionStatus } from './NotionBadge';
import { NotionCard } from './NotionCard';
import { PractiseButton } from './PractiseButton';

const SUBJECTS_IN_VIEW = 1;

function BySubject({
  bank,
  show,
}: {
  bank: Bank;
  show: (notion: Notion) => ReactElement;
}): ReactNode {
  const { tw } = useTheme();
  const t = useWording();
  const firstFrame = useFirstFrame();
  const subjects = SUBJECTS.filter((subject) =>
    bank.notions.some((notion) => notion.subject === subject),
  ).slice(0, firstFrame ? SUBJECTS_IN_VIEW : undefined);
  return subjects.map((subject) => (
    <View key={subject} style={tw`gap-2 pt-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile {...SUBJECT_BADGES[subject]} size={36} />
        <Txt kind="heading" role="heading" style={tw`flex-1`}>
          {t(`common.subjects.${subject}`)}
        </Txt>
      </View>
      {bank.notions.filter((notion) => notion.subject === subject).map(show)}
    </View>
  ));
}

function OwnLessons({ bank }: { bank: Bank }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const today = useToday();
  const { learner } = useChild();
  const total = bank.notions.length;
  const acquired = countInState(learner, bank.notions, 'acquired');
  const tally = t('year.lessons.acquired', { count: acquired, total });

  function show(notion: Notion): ReactElement {
    const state = notionState(learner, notion.id);
    const closure = closureOf(learner, bank, notion.id, today);
    return (
      <NotionCard
        key={notion.id}
        testID={`notion-${notion.id}`}
        notion={notion}
        status={<NotionStatus state={state} closure={closure} />}
        speaker={
          isLearningToRead(bank.grade) && (
            <ItemSpeaker
              text={inFrench((say) => [spoken(notion.title), say(`year.states.${state}`)])}
            />
          )
        }
        muted={!!closure}
        onPress={() => openLesson(notion.id)}
      >
        {state === 'toReview' && (
          <PractiseButton
            aria-label={t('year.lessons.practiseOn', { notion: plainText(notion.title) })}
            onPress={() => openPractice(notion.id)}
          />
        )}
      </NotionCard>
    );
  }

  return (
    <>
      <View style={tw`gap-1`}>
        <Txt color="soft">{tally}</Txt>
        <Meter value={acquired / total} label={tally} />
      </View>
      <NextLessonCard />
      <BySubject bank={bank} show={show} />
    </>
  );
}

function EarlierLessons({ bank }: { bank: Bank }): ReactElement {
  const t = useWording();
  return (
    <>
      <Txt color="soft">{t('year.lessons.earlierGrade')}</Txt>
      <BySubject
        bank={bank}
        show={(notion) => (
          <NotionCard
            key={notion.id}
            testID={`notion-${notion.id}`}
            notion={notion}
            onPress={() => openLesson(notion.id)}
          />
        )}
      />
    </>
  );
}

export function LessonList(): ReactElement {
  const t = useWording();
  const ownGrade = useChild().grade;
  const grades = GRADES.slice(0, GRADES.indexOf(ownGrade) + 1);
  const [chosen, setChosen] = useState<Grade>();
  const grade = chosen && grades.includes(chosen) ? chosen : ownGrade;
  const bank = useBank(grade);
  const Lessons = grade === ownGrade ? OwnLessons : EarlierLessons;

  return (
    <Screen aboveTabs header={<TopBar title={t('explore.lessonsOf', { grade })} />}>
      {grades.length > 1 && (
        <Options
          bare
          label={t('year.lessons.grade')}
          options={grades.map((value) => ({ value, label: value }))}
          value={grade}
          onChange={setChosen}
        />
      )}
      {bank ? <Lessons bank={bank} /> : <Waiting />}
    </Screen>
  );
}
