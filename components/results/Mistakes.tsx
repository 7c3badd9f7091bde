import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Explanation } from '@/components/play/Explanation';
import { Card, Marked, Pill, Section, Squeeze } from '@/components/ui';
import { mark } from '@/domain/questions/marking';
import type { Round } from '@/domain/saves';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

/** Every mistake of the round, with its instruction and its card. */
export function Mistakes({
  round,
  toCorrect,
}: {
  round: Round;
  toCorrect: string[];
}): ReactElement | null {
  const { tw } = useTheme();
  const t = useWording();
  const bank = useBank(useChild().grade);
  const mistakes = round.attempts.flatMap(({ questionId, correct, given }) => {
    const question = correct ? undefined : bank?.questionById.get(questionId);
    return question ? { question, given } : [];
  });
  if (mistakes.length === 0) return null;

  return (
    <Section title={t('play.mistakes')}>
      <Squeeze value={1}>
        {mistakes.map(({ question, given }) => (
          <Card key={question.id} testID="mistake" style={tw`pb-1`}>
            {!toCorrect.includes(question.id) && (
              <View style={tw`flex-row`}>
                <Pill tone="good" icon="checkmark" label={t('play.mistakeCorrected')} />
              </View>
            )}
            <Marked kind="strong">{question.prompt}</Marked>
            <Explanation question={question} answer={{ given, verdict: mark(question, given) }} />
          </Card>
        ))}
      </Squeeze>
    </Section>
  );
}
