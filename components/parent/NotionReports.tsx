import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NotionBadge, NotionStatus } from '@/components/lessons/NotionBadge';
import { NotionCard } from '@/components/lessons/NotionCard';
import { Button, Pill, Section, Txt } from '@/components/ui';
import { evidenceOf } from '@/domain/learner/advice';
import { scoreOf } from '@/domain/learner/learner';
import { closureOf } from '@/domain/learner/openNotions';
import { countInState, NOTION_STATES, notionState } from '@/domain/learner/progress';
import { weakestNotions } from '@/domain/learner/report';
import type { Bank } from '@/domain/questions/bank';
import type { Child } from '@/domain/saves';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openParentLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { NotionDetails } from './NotionDetails';

interface ReportProps {
  child: Child;
  bank: Bank;
}

function NoWeakPoint({ child, bank }: ReportProps): ReactElement {
  const t = useWording();
  const { tooFew, unjudged } = evidenceOf(child.learner, bank.notions, useToday());
  const verdict = unjudged ? 'someUnjudged' : 'noWeak';
  return (
    <Txt testID="no-weak-point" color="soft">
      {t(`year.report.${tooFew ? 'tooFew' : verdict}`, { count: unjudged })}
    </Txt>
  );
}

export function WeakPoints({ child, bank }: ReportProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const weakest = weakestNotions(child, bank.notions);
  const percentOf = (id: string): number => Math.floor(scoreOf(child.learner, id) * 100);
  return (
    <Section title={t('parent.weakest')}>
      {weakest.length === 0 && <NoWeakPoint child={child} bank={bank} />}
      {weakest.map((notion) => (
        <NotionCard
          key={notion.id}
          testID="weak-notion"
          notion={notion}
          status={
            <View style={tw`flex-row flex-wrap items-center gap-2`}>
              <Pill
                tone="warm"
                label={t('year.report.mastery', { percent: percentOf(notion.id) })}
              />
              <Txt color="soft">{t(`common.subjects.${notion.subject}`)}</Txt>
            </View>
          }
          onPress={() => openParentLesson(notion.id)}
        >
          <NotionDetails child={child} bank={bank} notion={notion} />
        </NotionCard>
      ))}
    </Section>
  );
}

function NotionList({ child, bank }: ReportProps): ReactElement[] {
  const t = useWording();
  const today = useToday();
  const [expandedId, setExpandedId] = useState<string>();
  return bank.notions.map((notion) => {
    const closure = closureOf(child.learner, bank, notion.id, today);
    const expanded = notion.id === expandedId;
    return (
      <NotionCard
        key={notion.id}
        testID={`notion-${notion.id}`}
        notion={notion}
        status={<NotionStatus state={notionState(child.learner, notion.id)} closure={closure} />}
        muted={!!closure && !expanded}
        expanded={expanded}
        onPress={() => setExpandedId(expanded ? undefined : notion.id)}
      >
        {expanded && (
          <>
            <NotionDetails child={child} bank={bank} notion={notion} />
            <Button
              look="plain"
              icon="book-outline"
              label={t('year.report.readLesson')}
              onPress={() => openParentLesson(notion.id)}
            />
          </>
        )}
      </NotionCard>
    );
  });
}

/** How many notions are in each state, and on request each of them in teaching order. */
export function AllNotions({ child, bank }: ReportProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [listed, setListed] = useState(false);
  return (
    <Section title={t('year.report.notions', { grade: child.grade })}>
      <View testID="state-counts" style={tw`flex-row flex-wrap gap-2`}>
        {NOTION_STATES.map((state) => (
          <NotionBadge
            key={state}
            state={state}
            count={countInState(child.learner, bank.notions, state)}
          />
        ))}
      </View>
      <Button
        look="outlined"
        icon={listed ? 'chevron-up' : 'list'}
        aria-expanded={listed}
        label={t(listed ? 'year.report.hideAll' : 'year.report.showAll', {
          count: bank.notions.length,
        })}
        onPress={() => setListed(!listed)}
      />
      {listed && <NotionList child={child} bank={bank} />}
    </Section>
  );
}
