import { spokenAnswer } from '../questions/reading';
import { MODE_RULES } from './modes';
import {
  answerIn,
  isRunning,
  type RunningSession,
  type Session,
  type SessionIn,
  type Surroundings,
} from './session';
import { elapsed, setRunning } from './stopwatch';

/** How long a right answer stays on screen. */
const LINGER_MS = { againstTheClock: 350, usual: 750, showingAnotherForm: 1300 };
/** About the pace of a French voice, set a little slow. */
const SPEECH_MS = { start: 500, aCharacter: 85 };

type Viewing = Pick<Surroundings, 'tick' | 'inView' | 'readsAloud'>;

/** Infinity in a mode with no clock. */
export function msLeft({ round, countdown }: RunningSession, tick: number): number {
  const { timeLimitMs = Infinity } = MODE_RULES[round.mode];
  return Math.max(0, timeLimitMs - elapsed(countdown, tick));
}

/** Runs the clocks that should run now, and stops the others. No explanation or speech costs the child time. */
export function withClocks(session: Session, { tick, inView, readsAloud }: Viewing): Session {
  if (!isRunning(session)) return session;
  const playing = inView && !session.quitting;
  const racing =
    session.phase === 'asking' || (answerIn(session)?.verdict.correct === true && !readsAloud);
  return {
    ...session,
    spent: setRunning(session.spent, playing, tick),
    countdown: setRunning(session.countdown, playing && racing, tick),
  };
}

function lingerMs(
  { round, question, answer }: SessionIn<'verdict' | 'correcting'>,
  readsAloud: boolean,
): number {
  const showsAnotherForm =
    typeof answer?.given === 'string' && answer.given !== answer.verdict.expected;
  const speech = readsAloud
    ? SPEECH_MS.start + SPEECH_MS.aCharacter * spokenAnswer(question).length
    : 0;
  if (MODE_RULES[round.mode].timeLimitMs) return Math.max(speech, LINGER_MS.againstTheClock);
  return Math.max(speech, showsAnotherForm ? LINGER_MS.showingAnotherForm : LINGER_MS.usual);
}

/** How long until the session advances by itself. Infinity while it waits for the child. */
export function msUntilAdvance(session: Session, { tick, inView, readsAloud }: Viewing): number {
  if (!inView || (isRunning(session) && session.quitting)) return Infinity;
  if (session.phase === 'asking') return msLeft(session, tick);
  if (session.phase !== 'verdict' && session.phase !== 'correcting') return Infinity;
  return session.answer?.verdict.correct ? lingerMs(session, readsAloud) : Infinity;
}
