import type { Mode } from '@/types/play';
import { rightAnswerOf } from '../questions/marking';
import { step } from './phases';
import { CLOSED, type Session, type SessionIn, type Surroundings } from './session';

/** The modes that one tap on Home opens. */
const MODES: Mode[] = ['daily', 'puzzle', 'sort', 'hunt', 'quiz'];

function firstQuestion(mode: Mode, around: Surroundings): Session {
  const { session } = step(CLOSED, { type: 'open', request: { mode } }, around);
  return session.phase === 'example' ? step(session, { type: 'advance' }, around).session : session;
}

/** The first question of each mode that the child may open, and then one verdict. Nothing of them is saved. */
export function rehearsalFor(around: Surroundings): SessionIn<'asking' | 'verdict'>[] {
  const questions = MODES.map((mode) => firstQuestion(mode, around)).filter(
    (session) => session.phase === 'asking',
  );
  const verdicts = questions
    .slice(-1)
    .map((asking) =>
      step(asking, { type: 'answer', given: rightAnswerOf(asking.question) }, around),
    )
    .map(({ session }) => session)
    .filter((session) => session.phase === 'verdict');
  return [...questions, ...verdicts];
}
