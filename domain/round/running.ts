import type { Given } from '@/types/content';
import type { RoundRequest } from '@/types/play';
import { countsTowardLimit, barrierOf } from '../family/access';
import { isExampleDue, withExampleShown } from '../learner/openNotions';
import type { Child } from '../saves';
import { correctable } from './correcting';
import { finishRound, type Outcome } from './outcome';
import { addTimeSpent, answerQuestion, askNext, isComplete, openRound, type Play } from './round';
import type { RunningSession, SessionIn, Step, Surroundings } from './session';
import { elapsed, STOPPED } from './stopwatch';
import { msLeft } from './timing';

type Clocks = Pick<RunningSession, 'spent' | 'countdown'>;

/** Shows the round's next question, after its notion's worked example if that is due. */
function ask(play: Play, { spent, countdown }: Clocks, around: Surroundings): Step | undefined {
  const next = askNext(play, around);
  if (!next) return undefined;

  const { child, round, question } = next;
  const phase = isExampleDue(child, around.bank, question.notionId) ? 'example' : 'asking';
  const index = round.attempts.length;
  return { child, session: { phase, childId: child.id, round, question, index, spent, countdown } };
}

/** The only way into a round. A refused one stays on its start card, which says why. */
export function begin(request: RoundRequest, around: Surroundings): Step {
  const { child, terms, moment, bank } = around;
  const waiting: Step = { session: { phase: 'startCard', request } };
  if (barrierOf(request, child, terms, moment, bank)) return waiting;

  const round = openRound(
    child,
    request,
    moment.date,
    countsTowardLimit(request.mode, terms, moment.now),
  );
  const first = ask({ child, round }, { spent: STOPPED, countdown: STOPPED }, around);
  return first ? { ...first, effects: ['prepareRound'] } : waiting;
}

/** Adds the time since the last answer to the child's day. A round with no answer was not played. */
export function withTimeSpent(child: Child, { round, spent }: RunningSession, tick: number): Child {
  return round.attempts.length ? addTimeSpent(child, round.date, elapsed(spent, tick)) : child;
}

export function toResults(session: RunningSession, around: Surroundings): Step {
  const { childId, round } = session;
  const given: Outcome | undefined = session.phase === 'verdict' ? session.outcome : undefined;
  const { child, outcome } = given
    ? { child: around.child, outcome: given }
    : finishRound({ child: around.child, round });

  const toCorrect = correctable(round, around.bank);
  return {
    child: withTimeSpent(child, session, around.tick),
    session: { phase: 'results', childId, round, outcome, toCorrect },
  };
}

export function answer(session: SessionIn<'asking'>, given: Given, around: Surroundings): Step {
  if (msLeft(session, around.tick) === 0) return toResults(session, around);

  const before = { child: around.child, round: session.round };
  const ms = elapsed(session.spent, around.tick);
  const { verdict, ...play } = answerQuestion(before, session.question, given, ms, around.moment);
  const finished = isComplete(play.round) ? finishRound(play) : undefined;
  const { level } = play.child.learner;
  const newLevel = level > around.child.learner.level ? level : undefined;

  return {
    child: finished?.child ?? play.child,
    session: {
      ...session,
      phase: 'verdict',
      round: play.round,
      spent: STOPPED,
      answer: { given, verdict, newLevel },
      outcome: finished?.outcome,
    },
    effects: [verdict.correct ? 'signalRight' : 'signalWrong'],
  };
}

export function advance(session: RunningSession, around: Surroundings): Step {
  const isOutOfTime = msLeft(session, around.tick) === 0;
  switch (session.phase) {
    case 'example':
      return {
        child: withExampleShown(around.child, session.question.notionId),
        session: { ...session, phase: 'asking' },
      };
    case 'asking':
      return isOutOfTime ? toResults(session, around) : { session };
    case 'verdict': {
      const play = { child: around.child, round: session.round };
      const next = session.outcome || isOutOfTime ? undefined : ask(play, session, around);
      return next ?? toResults(session, around);
    }
  }
}
