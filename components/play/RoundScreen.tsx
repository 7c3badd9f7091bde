import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Dialog, TapShield } from '@/components/ui';
import { MODE_RULES } from '@/domain/round/modes';
import { useGuardedBack } from '@/hooks/useGuardedBack';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { advance, setPaused, submitAnswer, usePlay, type Session } from '@/store/play';
import { ExplanationSheet } from './ExplanationSheet';
import { Flash } from './Flash';
import { QuestionView } from './QuestionView';
import { RoundHeader } from './RoundHeader';

/** The card follows the verdict by a few frames, so that drawing it never delays the verdict. */
const CARD_DELAY_MS = 120;

/** A right answer stays longer when the screen shows a form that the child did not write. */
function lingerMs({ round, question, answer }: Session): number {
  const showsAnotherForm =
    question.type === 'findError' ||
    (question.type === 'type' && answer?.given !== answer?.verdict.expected);
  return MODE_RULES[round.mode].timeLimitMs ? 350 : showsAnotherForm ? 1300 : 750;
}

function quit(): void {
  const { session } = usePlay.getState();
  if (session?.outcome) advance();
  else if (session?.round.attempts.length) setPaused(true);
  else goBack();
}

function QuitDialog({ resumable }: { resumable: boolean }): ReactElement {
  const t = useWording();
  return (
    <Dialog
      title={t('play.quitTitle')}
      body={t(resumable ? 'play.quitResumable' : 'play.quitBody')}
      onDismiss={() => setPaused(false)}
    >
      <Button icon="play" label={t('play.keepPlaying')} onPress={() => setPaused(false)} />
      <Button look="outlined" icon="close" label={t('play.stop')} onPress={goBack} />
    </Dialog>
  );
}

export function RoundScreen({ session }: { session: Session }): ReactElement {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { round, question, answer, paused } = session;
  const [explained, setExplained] = useState<Session['answer']>();
  // The flash has the first frame to itself; the bar and the tiles' colours follow at once.
  const settled = useDeferredValue(session);
  const coloured = settled.answer === answer ? answer : undefined;
  const linger = lingerMs(session);
  const showsCard = !!answer && explained === answer;

  useEffect(() => {
    if (!answer || paused) return undefined;
    const timer = answer.verdict.correct
      ? setTimeout(advance, linger)
      : setTimeout(() => setExplained(answer), CARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [answer, paused, linger]);

  useGuardedBack(quit);

  return (
    <GestureHandlerRootView
      testID="round"
      style={[tw`flex-1 overflow-hidden bg-page`, { paddingTop: top, paddingBottom: bottom }]}
    >
      <RoundHeader session={answer ? settled : session} onQuit={quit} />
      <View
        key={question.id}
        testID={`question-${question.id}`}
        accessibilityElementsHidden={showsCard}
        importantForAccessibility={showsCard ? 'no-hide-descendants' : 'auto'}
        style={tw`flex-1`}
      >
        <QuestionView question={question} answer={coloured} onAnswer={submitAnswer} />
        <TapShield held={showsCard} />
      </View>
      <Flash correct={answer?.verdict.correct} top={top} />
      {showsCard && (
        <ExplanationSheet question={question} verdict={answer.verdict} onNext={advance} />
      )}
      {paused && <QuitDialog resumable={MODE_RULES[round.mode].resumes} />}
    </GestureHandlerRootView>
  );
}
