import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Marked, Span, Txt } from '@/components/ui';
import { FREE_ROUNDS_A_DAY, roundsLeft } from '@/domain/family/access';
import { closureOf } from '@/domain/learner/openNotions';
import { pastMistakes, type PastMistake } from '@/domain/learner/pastMistakes';
import type { Bank } from '@/domain/questions/bank';
import { plainText } from '@/domain/questions/markup';
import type { Child, Mastery } from '@/domain/saves';
import { isKeptByAGame } from '@/domain/selection/eligible';
import { useDevice } from '@/hooks/useChild';
import { useChildName } from '@/hooks/useChildName';
import { useClock, useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { handOverPractice } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { chooseChild } from '@/store/family';
import { bringBack, putAside } from '@/store/schoolYear';
import type { Notion } from '@/types/content';

/** Leaves the parent area for that child's practice round, unless the daily limit would refuse it. */
export function PracticeButton({ child, notion }: { child: Child; notion: Notion }): ReactElement {
  const t = useWording();
  const name = useChildName(child);
  const device = useDevice();
  const atLimit = useClock((moment) => roundsLeft(child, device, moment) === 0);

  function start(): void {
    chooseChild(child.id);
    handOverPractice(notion.id);
  }

  if (atLimit)
    return (
      <Txt color="soft">
        {t('year.report.practiseTomorrow', { name, count: FREE_ROUNDS_A_DAY })}
      </Txt>
    );
  return (
    <Button
      icon="barbell"
      label={t('year.report.practise')}
      aria-label={t('year.report.practiseOn', { name, notion: plainText(notion.title) })}
      onPress={start}
    />
  );
}

function Answers({ mastery: { attempts, counted } }: { mastery: Mastery }): ReactElement {
  const t = useWording();
  const uncounted = attempts - (counted?.of ?? 0);
  return (
    <View testID="answers-given">
      {counted && (
        <Txt kind="strong">
          {t('year.report.right', { count: counted.right, total: counted.of })}
        </Txt>
      )}
      {uncounted > 0 && <Txt color="soft">{t('year.report.uncounted', { count: uncounted })}</Txt>}
    </View>
  );
}

function Mistake({ question, shown, given, expected }: PastMistake): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <View testID="past-mistake" style={tw`rounded-xl bg-page px-3 py-2`}>
      <Marked kind="small" color="soft">
        {question.prompt}
      </Marked>
      {shown ? <Txt french>{shown}</Txt> : null}
      <Txt color="soft">
        {t('year.report.given')}{' '}
        <Span bold color="bad">
          {given}
        </Span>
      </Txt>
      <Txt color="soft">
        {t('year.report.expected')}{' '}
        <Span bold color="good">
          {expected}
        </Span>
      </Txt>
    </View>
  );
}

/** What the child has done on one notion, and what the parent can do about it. */
export function NotionDetails({
  child,
  bank,
  notion,
}: {
  child: Child;
  bank: Bank;
  notion: Notion;
}): ReactElement {
  const t = useWording();
  const today = useToday();
  const { learner } = child;
  const mastery: Mastery | undefined = learner.mastery[notion.id];
  const mistakes = pastMistakes(learner, bank, notion.id);
  const closure = closureOf(learner, bank, notion.id, today);
  const isAside = closure === 'putAside';

  return (
    <>
      {mastery && <Answers mastery={mastery} />}
      {mistakes.length > 0 && (
        <Txt color="soft">{t('year.report.mistakes', { count: mistakes.length })}</Txt>
      )}
      {mistakes.map((mistake, i) => (
        <Mistake key={i} {...mistake} />
      ))}
      <PracticeButton child={child} notion={notion} />
      {closure !== 'later' && (
        <Button
          key={closure}
          look="outlined"
          label={t(isAside ? 'year.report.bringBack' : 'year.putAside')}
          onPress={() => (isAside ? bringBack : putAside)(child.id, notion.id)}
        />
      )}
      {closure && <Txt color="soft">{t(`year.report.closed.${closure}`)}</Txt>}
      {isAside && isKeptByAGame(learner, bank, notion.id, today) && (
        <Txt color="soft">{t('year.report.keptByGame')}</Txt>
      )}
    </>
  );
}
