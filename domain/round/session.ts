import type { Given, Question } from '@/types/content';
import type { RoundRequest } from '@/types/play';
import type { Terms } from '../family/access';
import type { Verdict } from '../questions/marking';
import type { Child, Round } from '../saves';
import type { Outcome } from './outcome';
import type { World } from './round';
import type { Stopwatch } from './stopwatch';

export interface Answer {
  given: Given;
  verdict: Verdict;
  /** The level that this answer took the child up to. */
  newLevel?: number;
}

interface Running {
  childId: string;
  round: Round;
  question: Question;
  /** The question's place in the round, from 0. */
  index: number;
  /** Time not yet added to the child's day. */
  spent: Stopwatch;
  /** Time used of the mode's limit. */
  countdown: Stopwatch;
  /** Set while the child is asked whether to quit, maybe for another round. */
  quitting?: { next?: RoundRequest };
}

interface Finished {
  childId: string;
  round: Round;
  outcome: Outcome;
  /** Ids of the missed questions that the child has yet to correct, in order. */
  toCorrect: string[];
}

/** Where the child is between asking for a round and leaving it. docs/architecture.md draws the phases. */
export type Session =
  | { phase: 'closed' }
  | { phase: 'startCard'; request: RoundRequest }
  | ({ phase: 'example' } & Running)
  | ({ phase: 'asking' } & Running)
  /** The rewards come with the last answer, so that no kill can lose them: `outcome` is then set. */
  | ({ phase: 'verdict'; answer: Answer; outcome?: Outcome } & Running)
  | ({ phase: 'results' } & Finished)
  /** `turn` counts the questions dealt, since a missed one is dealt again. */
  | ({ phase: 'correcting'; question: Question; turn: number; answer?: Answer } & Finished)
  | { phase: 'adBreak'; next?: RoundRequest };

export type SessionIn<Phase extends Session['phase']> = Extract<Session, { phase: Phase }>;
export type RunningSession = SessionIn<'example' | 'asking' | 'verdict'>;
export type FinishedSession = SessionIn<'results' | 'correcting'>;

export type SessionEvent =
  /** A round is asked for. One that comes from a link or a reload waits on its start card. */
  | { type: 'open'; request: RoundRequest; waits?: boolean }
  | { type: 'start' }
  | { type: 'answer'; given: Given }
  /** Goes on from an example or a verdict, or from a question when the time is up. */
  | { type: 'advance' }
  | { type: 'back' }
  | { type: 'keepPlaying' }
  | { type: 'correct' }
  | { type: 'leave'; next?: RoundRequest }
  | { type: 'adEnded'; shown: boolean }
  /** The round came into view or left it. */
  | { type: 'viewChanged' };

/** What the store must do after a step. */
export type Effect = 'prepareRound' | 'showAd' | 'signalRight' | 'signalWrong' | 'foldHistory';

/** All that a step may read. */
export interface Surroundings extends World {
  child: Child;
  terms: Terms;
  /** Milliseconds on a clock that never jumps. */
  tick: number;
  /** The app is in the foreground, and no other screen covers the round. */
  inView: boolean;
  /** The voice says the right answer, which must be given its time. */
  readsAloud: boolean;
}

export interface Step {
  session: Session;
  /** Set when the child's save changed. */
  child?: Child;
  effects?: Effect[];
}

export const CLOSED: Session = { phase: 'closed' };

export const isRunning = (session: Session): session is RunningSession =>
  session.phase === 'example' || session.phase === 'asking' || session.phase === 'verdict';

export const isFinished = (session: Session): session is FinishedSession =>
  session.phase === 'results' || session.phase === 'correcting';

export const answerIn = (session: Session): Answer | undefined =>
  session.phase === 'verdict' || session.phase === 'correcting' ? session.answer : undefined;

export const requestOf = ({ mode, stage, notionId, duel }: Round): RoundRequest => ({
  mode,
  stage,
  notionId,
  duelId: duel?.id,
});

/** True when going back stays on the play screen: to ask before quitting, or to show Results. */
export const holdsBack = (session: Session): boolean =>
  session.phase === 'correcting' || (isRunning(session) && session.round.attempts.length > 0);

/** The round that the session is on, or is heading for. */
export function targetOf(session: Session): RoundRequest | undefined {
  if (session.phase === 'closed') return undefined;
  if (session.phase === 'startCard') return session.request;
  if (session.phase === 'adBreak') return session.next;
  return (isRunning(session) && session.quitting?.next) || requestOf(session.round);
}

/** A stage that an address misspells is NaN, and must still equal itself. */
export const isSameRequest = (a: RoundRequest, b: RoundRequest | undefined): boolean =>
  a.mode === b?.mode &&
  Object.is(a.stage, b.stage) &&
  a.duelId === b.duelId &&
  a.notionId === b.notionId;
