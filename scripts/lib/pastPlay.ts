import type { Bank } from '@/domain/questions/bank';
import { dateOfDay } from '@/domain/common/calendar';
import { emptyHistory, fold, needsFold } from '@/domain/learner/history';
import { rightAnswerOf } from '@/domain/questions/marking';
import { finishRound } from '@/domain/round/outcome';
import { seededRandom } from '@/domain/common/random';
import { currentStage } from '@/domain/rewards/road';
import { answerQuestion, askNext, openRound, type Play, type World } from '@/domain/round/round';
import type { Child, History } from '@/domain/saves';
import type { Mode } from '@/types/play';

const OTHER_MODES: Mode[] = ['road', 'puzzle', 'sort', 'hunt', 'quiz'];
const RIGHT_SHARE = 0.8;
const ANSWER_MS = 12_000;

export interface Past {
  /** Shared out evenly over the days, in order. */
  banks: Bank[];
  days: number;
  roundsADay: number;
  /** Day number of the last day played. */
  lastDay: number;
}

function playRound(child: Child, mode: Mode, world: World): Child {
  let play: Play = {
    child,
    round: openRound(
      child,
      { mode, stage: currentStage(child.roadStars) },
      world.moment.date,
      false,
    ),
  };
  for (let next = askNext(play, world); next; next = askNext(play, world)) {
    play = answerQuestion(
      next,
      next.question,
      world.random() < RIGHT_SHARE ? rightAnswerOf(next.question) : '',
      ANSWER_MS,
      world.moment,
    );
  }
  return finishRound(play).child;
}

/** A child's saves after years of play, made by the app's own round code. */
export function afterPastPlay(
  start: Child,
  { banks, days, roundsADay, lastDay }: Past,
): { child: Child; history: History } {
  const random = seededRandom(start.id);
  let saves = { child: start, history: emptyHistory() };
  for (let day = 0; day < days; day++) {
    const bank = banks[Math.floor((day * banks.length) / days)];
    const date = dateOfDay(lastDay - days + 1 + day);
    let child = { ...saves.child, grade: bank.grade };
    for (let round = 0; round < roundsADay; round++) {
      child = playRound(child, round ? OTHER_MODES[(day + round) % OTHER_MODES.length] : 'daily', {
        bank,
        history: saves.history,
        random,
        moment: { now: Date.parse(date), date },
      });
    }
    saves = needsFold(child) ? fold(child, saves.history) : { ...saves, child };
  }
  return saves;
}
