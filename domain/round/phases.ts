import type { RoundRequest } from '@/types/play';
import { isBoss } from '../rewards/road';
import { answerCorrection, askCorrection, backToResults } from './correcting';
import { MODE_RULES } from './modes';
import { advance, answer, begin, toResults, withTimeSpent } from './running';
import {
  CLOSED,
  holdsBack,
  isFinished,
  isRunning,
  type Session,
  type SessionEvent,
  type Step,
  type Surroundings,
} from './session';
import { withClocks } from './timing';

/** A clock waits for the child, and a boss is introduced. */
const needsStartCard = ({ mode, stage }: RoundRequest): boolean =>
  !!MODE_RULES[mode].timeLimitMs || (!!stage && isBoss(stage));

function enter(request: RoundRequest | undefined, waits: boolean, around: Surroundings): Step {
  if (!request) return { session: CLOSED };
  return waits || needsStartCard(request)
    ? { session: { phase: 'startCard', request } }
    : begin(request, around);
}

/** The only way out of a round or of Results, and so the only way to an ad. */
function leave(session: Session, next: RoundRequest | undefined, around: Surroundings): Step {
  if (session.phase === 'adBreak') return { session: { ...session, next } };
  if (isFinished(session) && session.outcome.total > 0)
    return { session: { phase: 'adBreak', next }, effects: ['showAd', 'foldHistory'] };

  const child = isRunning(session)
    ? withTimeSpent(around.child, session, around.tick)
    : around.child;
  const entered = enter(next, false, { ...around, child });
  return { child, ...entered, effects: ['foldHistory', ...(entered.effects ?? [])] };
}

function open(session: Session, request: RoundRequest, waits: boolean, around: Surroundings): Step {
  // A round that has paid out is over, though its last card is still up.
  if (session.phase === 'verdict' && session.outcome) {
    const results = toResults(session, around);
    return { child: results.child, ...leave(results.session, request, around) };
  }
  if (isRunning(session) && holdsBack(session))
    return { session: { ...session, quitting: { next: request } } };
  const isFree = session.phase === 'closed' || session.phase === 'startCard';
  return isFree ? enter(request, waits, around) : leave(session, request, around);
}

function back(session: Session, around: Surroundings): Step | undefined {
  if (session.phase === 'correcting') return backToResults(session);
  if (session.phase === 'verdict' && session.outcome) return toResults(session, around);
  return isRunning(session) ? { session: { ...session, quitting: {} } } : undefined;
}

/** Gives nothing for an event that means nothing in this phase, such as a second tap. */
function transition(session: Session, event: SessionEvent, around: Surroundings): Step | undefined {
  const isCorrecting = session.phase === 'correcting';
  const isPaused = isRunning(session) && !!session.quitting;

  switch (event.type) {
    case 'open':
      return open(session, event.request, !!event.waits, around);
    case 'start':
      return session.phase === 'startCard' ? begin(session.request, around) : undefined;
    case 'answer':
      if (isCorrecting) return session.answer ? undefined : answerCorrection(session, event.given);
      return session.phase === 'asking' && !isPaused
        ? answer(session, event.given, around)
        : undefined;
    case 'advance':
      if (isCorrecting) return session.answer ? askCorrection(session, around) : undefined;
      return isRunning(session) && !isPaused ? advance(session, around) : undefined;
    case 'back':
      return back(session, around);
    case 'keepPlaying':
      return isRunning(session) ? { session: { ...session, quitting: undefined } } : undefined;
    case 'correct':
      return session.phase === 'results' ? askCorrection(session, around) : undefined;
    case 'leave':
      return leave(session, event.next, around);
    case 'adEnded':
      return session.phase === 'adBreak' ? enter(session.next, event.shown, around) : undefined;
    case 'viewChanged':
      return undefined;
  }
}

/** The round's one reducer, from the start card to the ad break. */
export function step(session: Session, event: SessionEvent, around: Surroundings): Step {
  const next = transition(session, event, around) ?? { session };
  return { ...next, session: withClocks(next.session, around) };
}
