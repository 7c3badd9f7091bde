import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Waiting } from '@/components/shell/Waiting';
import { Card, Meter, Notice, Pill, Row, Section, Txt } from '@/components/ui';
import { scoreOf, WEAK_BELOW } from '@/domain/learner/learner';
import {
  adviceFor,
  masteryBySubject,
  weakestNotions,
  type SubjectMastery,
} from '@/domain/learner/report';
import type { Child } from '@/domain/saves';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { openParentLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import type { Grade } from '@/types/content';
import { ActivityCard } from './ActivityCard';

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

export function Report({ child }: { child: Child }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const notions = useBank(child.grade)?.notions;
  if (!notions) return <Waiting />;
  const advice = adviceFor(child, notions);
  const weakest = weakestNotions(child, notions);
  return (
    <>
      {child.learner.answered === 0 ? (
        <Notice>{t('parent.noData', { name: child.nickname })}</Notice>
      ) : (
        <ActivityCard child={child} />
      )}
      <Card tone="good">
        <Txt kind="heading" role="heading" color="good">
          {t('parent.adviceTitle')}
        </Txt>
        <Txt testID="advice">
          {t(`parent.advice.${advice.kind}`, {
            name: child.nickname,
            notion: 'notion' in advice ? advice.notion.title : '',
          })}
        </Txt>
      </Card>
      <Section title={t('parent.mastery')}>
        <Card style={tw`gap-3`}>
          {masteryBySubject(child, notions).map((entry) => (
            <SubjectBar key={entry.subject} {...entry} grade={child.grade} />
          ))}
        </Card>
      </Section>
      <Section title={t('parent.weakest')}>
        {weakest.length === 0 && <Txt color="soft">{t('parent.noWeak')}</Txt>}
        {weakest.map(({ id, title, subject }) => (
          <Row
            key={id}
            testID="weak-notion"
            title={title}
            detail={t(`common.subjects.${subject}`)}
            trailing={
              <Pill
                tone="warm"
                label={t('common.percent', {
                  percent: Math.floor(scoreOf(child.learner, id) * 100),
                })}
              />
            }
            onPress={() => openParentLesson(id)}
          />
        ))}
      </Section>
    </>
  );
}
