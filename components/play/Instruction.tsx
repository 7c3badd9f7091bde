import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marked, useAnnouncement } from '@/components/ui';
import { isLearningToRead, spokenAnswer, spokenLines } from '@/domain/questions/reading';
import type { Answer } from '@/domain/round/session';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';
import { SpeakerButton } from './SpeakerButton';

interface InstructionProps {
  question: Question;
  answer?: Answer;
  /** It is all that there is to read, and takes the sentence's place. */
  alone?: boolean;
}

/** What the voice says by itself: to a beginner, the question and then its right answer; to anyone, a question that must be heard. */
function saidUnasked(
  question: Question,
  said: string,
  answer: Answer | undefined,
): string | undefined {
  const isBeginner = isLearningToRead(question.grade);
  if (!answer) return isBeginner || question.glimpse ? said : undefined;
  return isBeginner && answer.verdict.correct ? spokenAnswer(question) : undefined;
}

export function Instruction({ question, answer, alone }: InstructionProps): ReactElement {
  const { tw } = useTheme();
  const said = spokenLines(question).join('\n');
  useAnnouncement(said);
  return (
    <View
      style={tw.style(
        'min-h-12 flex-row items-center gap-3',
        alone && 'grow rounded-2xl border border-line bg-card p-3',
      )}
    >
      <Marked kind={alone ? 'title' : 'heading'} role="heading" testID="prompt" style={tw`flex-1`}>
        {question.prompt}
      </Marked>
      <SpeakerButton text={said} unasked={saidUnasked(question, said, answer)} />
    </View>
  );
}
