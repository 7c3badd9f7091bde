import type { ReactElement } from 'react';
import { Explanation } from '@/components/play/Explanation';
import { Card, IconTile, Row, Section, Txt } from '@/components/ui';
import { mark } from '@/domain/questions/marking';
import type { Outcome } from '@/domain/round/outcome';
import type { Round } from '@/domain/saves';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';

const NOTION_NEWS = [
  { name: 'improved', icon: 'trending-up', color: 'hero' },
  { name: 'toReview', icon: 'flag', color: 'orange' },
] as const;

/** The notion that improved, the one to review, and every mistake with its explanation. */
export function Review({ round, outcome }: { round: Round; outcome: Outcome }): ReactElement {
  const t = useWording();
  const bank = useBank(useChild().grade);
  const mistakes = round.attempts.flatMap(({ questionId, correct, given }) => {
    const question = correct ? undefined : bank?.questionById.get(questionId);
    return question ? [{ question, given }] : [];
  });
  return (
    <>
      {NOTION_NEWS.map(({ name, icon, color }) => {
        const notion = bank?.notionById.get(outcome[name] ?? '');
        return (
          notion && (
            <Row
              key={name}
              testID={name}
              title={t(`play.${name}`)}
              detail={notion.title}
              picture={<IconTile icon={icon} color={color} />}
              onPress={() => openLesson(notion.id)}
            />
          )
        );
      })}
      {mistakes.length > 0 && (
        <Section title={t('play.mistakes')}>
          {mistakes.map(({ question, given }) => (
            <Card key={question.id} testID="mistake">
              <Txt french kind="strong">
                {question.prompt}
              </Txt>
              {question.text || question.picture ? (
                <Txt french color="soft">
                  {[question.picture, question.text].filter(Boolean).join(' ')}
                </Txt>
              ) : null}
              <Explanation question={question} verdict={mark(question, given)} />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
