import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield } from '@/components/ui';
import { answerIn, isRunning, type SessionIn } from '@/domain/round/session';
import { useTheme } from '@/lib/theme';
import { advance, submitAnswer } from '@/store/play';
import { ExplanationSheet } from './ExplanationSheet';
import { NewNotion } from './NewNotion';
import { QuestionView } from './QuestionView';
import { QuitDialog } from './QuitDialog';
import { RoundHeader } from './RoundHeader';
import { VerdictWash } from './VerdictFlash';

export type QuestionSession = SessionIn<'example' | 'asking' | 'verdict' | 'correcting'>;

export function RoundScreen({ session }: { session: QuestionSession }): ReactElement {
  const { tw } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { question } = session;
  const answer = answerIn(session);
  const isWrong = answer?.verdict.correct === false;
  // A mistake being corrected may be dealt twice in a row.
  const deal = session.phase === 'correcting' ? session.turn : question.id;

  return (
    <GestureHandlerRootView
      testID={session.phase === 'correcting' ? 'correcting' : 'round'}
      style={[
        tw`flex-1 overflow-hidden bg-page`,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {answer && <VerdictWash correct={answer.verdict.correct} />}
      <RoundHeader session={session} />
      {session.phase === 'example' ? (
        <NewNotion question={question} onDone={advance} />
      ) : (
        <View
          key={deal}
          testID={`question-${question.id}`}
          accessibilityElementsHidden={isWrong}
          importantForAccessibility={isWrong ? 'no-hide-descendants' : 'auto'}
          style={tw`flex-1`}
        >
          <QuestionView question={question} answer={answer} onAnswer={submitAnswer} />
          <TapShield held={isWrong} />
        </View>
      )}
      {isWrong && <ExplanationSheet question={question} answer={answer} onNext={advance} />}
      {isRunning(session) && session.quitting && (
        <QuitDialog round={session.round} next={session.quitting.next} />
      )}
    </GestureHandlerRootView>
  );
}
