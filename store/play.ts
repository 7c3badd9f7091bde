import { create } from 'zustand';
import { countsTowardLimit, isAdDue, refusalOf } from '@/domain/family/access';
import type { Verdict } from '@/domain/questions/marking';
import { TIMED_MS } from '@/domain/round/modes';
import { finishRound, type Outcome } from '@/domain/round/outcome';
import { answerQuestion, askNext, isComplete, openRound, type Play } from '@/domain/round/round';
import type { Child, Round } from '@/domain/saves';
import { elapsed, setRunning, STOPPED } from '@/domain/round/stopwatch';
import { currentMoment, tick } from '@/lib/clock';
import { isInForeground, onForegroundChange } from '@/lib/foreground';
import { isOnline } from '@/lib/network';
import { ads } from '@/services/ads';
import { runAdBreak } from '@/services/ads/adBreak';
import type { Given, Question } from '@/types/content';
import type { RoundRequest } from '@/types/play';
import { activeChildOf, findChild, updateChild, updateDevice, useFamily } from './family';
import { foldHistory, useLibrary } from './library';

export interface Session {
  childId: string;
  round: Round;
  question: Question;
  /** The question's place in the round, from 0. */
  index: number;
  /** Set from the tap until the next question. */
  answer?: { given: Given; verdict: Verdict };
  /** Set once the rewards are given, which is with the last answer. */
  outcome?: Outcome;
  onResults: boolean;
  /** The child is being asked whether to quit. */
  paused: boolean;
}

interface PlayState {
  session: Session | null;
  /** True from leaving Results until any ad is gone. No round starts meanwhile. */
  inGap: boolean;
  /** How many gaps there have been since launch. */
  gaps: number;
}

export const usePlay = create<PlayState>(() => ({ session: null, inGap: false, gaps: 0 }));

/** Time since the last answer, and the timed mode's clock. */
let spent = STOPPED;
let countdown = STOPPED;

function show(session: Session | null): void {
  const playing = !!session && !session.outcome && !session.paused && isInForeground();
  spent = setRunning(spent, playing, tick());
  countdown = setRunning(countdown, playing && session.answer?.verdict.correct !== false, tick());
  usePlay.setState({ session });
}

onForegroundChange(() => show(usePlay.getState().session));

export const timedMsLeft = (): number => Math.max(0, TIMED_MS - elapsed(countdown, tick()));

const isOutOfTime = ({ round }: Session): boolean => round.mode === 'timed' && timedMsLeft() === 0;

const save = (child: Child): void => updateChild(child.id, () => child);

/** Shows the round's next question. False when it has none. */
function ask(play: Play): boolean {
  const { banks, histories } = useLibrary.getState();
  const [bank, history] = [banks[play.child.grade], histories[play.child.id]?.value];
  const next =
    bank &&
    history &&
    askNext(play, { bank, history, moment: currentMoment(), random: Math.random });
  if (!next) return false;
  save(next.child);
  show({
    childId: next.child.id,
    round: next.round,
    question: next.question,
    index: next.round.attempts.length,
    onResults: false,
    paused: false,
  });
  return true;
}

/** The only way into a round. The child's bank and history must be loaded. */
export function startRound(request: RoundRequest): void {
  const { session, inGap } = usePlay.getState();
  const { device } = useFamily.getState();
  const child = activeChildOf(useFamily.getState());
  const moment = currentMoment();
  if (session || !child || !device) return;
  if (inGap) return;
  if (refusalOf(request, child, device, moment)) return;
  spent = countdown = STOPPED;
  ask({
    child,
    round: openRound(
      child,
      request,
      moment.date,
      countsTowardLimit(request.mode, device, moment.now),
    ),
  });
}

export function submitAnswer(given: Given): void {
  const { session } = usePlay.getState();
  const child = session && findChild(session.childId);
  if (!session || !child || session.answer || session.outcome) return;
  if (isOutOfTime(session)) return advance();
  const { verdict, ...play } = answerQuestion(
    { child, round: session.round },
    session.question,
    given,
    elapsed(spent, tick()),
    currentMoment(),
  );
  const finished = isComplete(play.round) ? finishRound(play) : undefined;
  spent = STOPPED;
  save(finished?.child ?? play.child);
  show({ ...session, round: play.round, answer: { given, verdict }, outcome: finished?.outcome });
}

/** Moves on from a verdict, or from a timed round whose time is up. */
export function advance(): void {
  const { session } = usePlay.getState();
  const child = session && findChild(session.childId);
  if (!session || !child || session.onResults) return;
  if (session.outcome) return show({ ...session, onResults: true });
  const play = { child, round: session.round };
  if (!isOutOfTime(session) && (!session.answer || ask(play))) return;
  const finished = finishRound(play);
  save(finished.child);
  show({ ...session, outcome: finished.outcome, onResults: true });
}

export function setPaused(paused: boolean): void {
  const { session } = usePlay.getState();
  if (session) show({ ...session, paused });
}

/** The only way out of a round or of Results, and the only place where an ad can show. Says whether one did. */
export async function leaveRound(): Promise<boolean> {
  const { session } = usePlay.getState();
  if (!session) return false;
  usePlay.setState(({ gaps }) => ({ inGap: true, gaps: gaps + 1 }));
  show(null);
  const leftAt = Date.now();
  const terms = useFamily.getState().device!;
  const shown = await runAdBreak({
    service: ads,
    isDue: async () =>
      isAdDue(
        {
          fromResults: session.onResults,
          online: await isOnline(),
          inForeground: isInForeground(),
        },
        terms,
        leftAt,
      ),
    onShown: () => updateDevice(() => ({ lastAdAt: new Date().toISOString() })),
  });
  usePlay.setState({ inGap: false });
  foldHistory(session.childId);
  return shown;
}
