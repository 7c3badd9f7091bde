import { exported, type ExportedQuestion } from '@/content/pipeline/exported';
import type { Bank } from '@/domain/questions/bank';
import { dateOfDay, dayNumber } from '@/domain/common/calendar';
import { newChild } from '@/domain/family/child';
import { emptyHistory, fold, needsFold } from '@/domain/learner/history';
import type { Placement } from '@/domain/learner/schoolYear';
import { rightAnswerOf } from '@/domain/questions/marking';
import { finishRound } from '@/domain/round/outcome';
import { seededRandom } from '@/domain/common/random';
import { clearedStages, STAGES } from '@/domain/rewards/road';
import { answerQuestion, askNext, openRound, type Play, type World } from '@/domain/round/round';
import type { Child } from '@/domain/saves';
import type { Selector } from '@/domain/selection/selection';
import type { Given, Question } from '@/types/content';
import type { Mode, Moment } from '@/types/play';
import type { Pupil, Turn } from './pupils';

const ROUNDS_A_DAY = 3;
const TIMED_QUESTIONS = 15;
const ANSWER_MS = 12_000;

export interface Course {
  bank: Bank;
  days: number;
  modes: Mode[];
  start: string;
  wholeGrade?: boolean;
}

export type Slot = Omit<Turn, 'question'>;

/** A finished round, and the child as it left them. */
export type Played = Play & { slot: Slot };

/** Each day opens with the daily challenge if it is listed, and the other modes take turns. */
export function timetable({ days, modes }: Pick<Course, 'days' | 'modes'>): Slot[] {
  const others = modes.filter((mode) => mode !== 'daily');
  const slots: Slot[] = [];
  let turn = 0;
  for (let day = 0; day < days; day++) {
    const today: Mode[] = modes.includes('daily') ? ['daily'] : [];
    while (others.length && today.length < ROUNDS_A_DAY) today.push(others[turn++ % others.length]);
    for (const mode of today) slots.push({ day, round: slots.length, mode });
  }
  return slots;
}

function wrongAnswer(question: Question): Given {
  if (question.type === 'type') return '?';
  if (question.type === 'order' || question.type === 'sort') return [];
  return question.choices.find((choice) => choice !== question.answer)!;
}

const exportedForms = new WeakMap<Question, ExportedQuestion>();

/** Working out what the voice says costs as much as picking the question. */
function exportedOnce(question: Question): ExportedQuestion {
  const form = exportedForms.get(question) ?? exported(question);
  exportedForms.set(question, form);
  return form;
}

function momentOf({ start }: Course, day: number): Moment {
  const date = dateOfDay(dayNumber(start) + day);
  return { date, now: Date.parse(`${date}T17:00:00Z`) };
}

function playRound(child: Child, slot: Slot, pupil: Pupil, world: World): Play {
  const stage = Math.min(clearedStages(child.roadStars) + 1, STAGES);
  let play: Play = {
    child,
    round: openRound(child, { mode: slot.mode, stage }, world.moment.date, false),
  };
  while (slot.mode !== 'timed' || play.round.attempts.length < TIMED_QUESTIONS) {
    const next = askNext(play, world);
    if (!next) break;
    const { question } = next;
    const right = pupil.answer({ ...slot, question: exportedOnce(question) });
    play = answerQuestion(
      next,
      question,
      right ? rightAnswerOf(question) : wrongAnswer(question),
      ANSWER_MS,
      world.moment,
    );
  }
  return play;
}

/** Takes one new child through the app's own round code. Without a picker, the app's selector chooses the questions. */
export function* playCourse(
  course: Course,
  pupil: Pupil,
  seed: number,
  pick?: Selector,
): Generator<Played> {
  const { bank } = course;
  const random = seededRandom(`app ${seed}`);
  const placement: Placement = { date: course.start, period: course.wholeGrade ? 5 : undefined };
  let child = newChild(
    `pupil-${seed}`,
    { nickname: 'Pupil', grade: bank.grade, crown: 'queen', easyReading: false, placement },
    momentOf(course, 0).now,
  );
  let history = emptyHistory();
  for (const slot of timetable(course)) {
    const play = playRound(child, slot, pupil, {
      bank,
      history,
      random,
      pick,
      moment: momentOf(course, slot.day),
    });
    child = finishRound(play).child;
    if (needsFold(child)) ({ child, history } = fold(child, history));
    yield { child, round: play.round, slot };
  }
}
