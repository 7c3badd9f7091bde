import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Waiting } from '@/components/shell/Waiting';
import { Card, Meter, Notice, Section, Txt } from '@/components/ui';
import { adviceFor } from '@/domain/learner/advice';
import { WEAK_BELOW } from '@/domain/learner/learner';
import { masteryBySubject, type SubjectMastery } from '@/domain/learner/report';
import { plainText } from '@/domain/questions/markup';
import { needsReadingAloud } from '@/domain/questions/reading';
import type { Child } from '@/domain/saves';
import { useChildName } from '@/hooks/useChildName';
import { useToday } from '@/hooks/useClock';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Grade, Notion } from '@/types/content';
import { ActivityCard } from './ActivityCard';
import { PracticeButton } from './NotionDetails';
import { AllNotions, WeakPoints } from './NotionReports';
import { VoiceNotice } from './VoiceNotice';
import { LevelNotice } from './YearNotices';

function SubjectBar({ subject, mastery, grade }: SubjectMastery & { grade: Grade }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const name = t(`common.subjects.${subject}`);
  const introduced = grade === 'CP' && (subject === 'conjugation' || subject === 'agreement');
  const reading =
    typeof mastery === 'number'
      ? t('common.percent', { percent: Math.round(mastery * 100) })
      : t(mastery === 'absent' ? 'parent.absent' : 'explore.unpractised');
  return (
    <View testID={`subject-${subject}`} style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Txt kind="strong" color={mastery === 'absent' ? 'soft' : 'ink'}>
          {introduced ? `${name} · ${t('parent.discovery')}` : name}
        </Txt>
        <Txt color="soft">{reading}</Txt>
      </View>
      {typeof mastery === 'number' ? (
        <Meter value={mastery} label={name} color={mastery < WEAK_BELOW ? 'orange' : 'brand'} />
      ) : (
        <View style={tw`h-2 rounded-full bg-muted`} />
      )}
    </View>
  );
}

function AdviceCard({ child, notions }: { child: Child; notions: Notion[] }): ReactElement {
  const t = useWording();
  const name = useChildName(child);
  const { kind, notion } = adviceFor(child.learner, notions, useToday());
  return (
    <Card tone="good">
      <Txt kind="heading" role="heading" color="good">
        {t('parent.adviceTitle')}
      </Txt>
      <Txt testID="advice">
        {t(`year.report.advice.${kind}`, { name, notion: plainText(notion?.title ?? '') })}
      </Txt>
      {notion && <PracticeButton child={child} notion={notion} />}
    </Card>
  );
}

export function Report({ child }: { child: Child }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const name = useChildName(child);
  const bank = useBank(child.grade);
  if (!bank) return <Waiting />;

  const hasActivity = child.learner.answered > 0 || Object.keys(child.days).length > 0;
  return (
    <>
      {hasActivity ? (
        <ActivityCard child={child} />
      ) : (
        <Notice>{t('parent.noData', { name })}</Notice>
      )}
      {needsReadingAloud(child) && <VoiceNotice />}
      <LevelNotice child={child} />
      <AdviceCard child={child} notions={bank.notions} />
      <Section title={t('parent.mastery')}>
        <Card style={tw`gap-3`}>
          {masteryBySubject(child, bank.notions).map((entry) => (
            <SubjectBar key={entry.subject} {...entry} grade={child.grade} />
          ))}
        </Card>
      </Section>
      <WeakPoints child={child} bank={bank} />
      <AllNotions child={child} bank={bank} />
    </>
  );
}
