import { mistakesOf } from '@/content/checks/mistakes';
import { dateOfDay, dayNumber } from '@/domain/common/calendar';
import { learnFrom, newLearner } from '@/domain/learner/learner';
import { rightAnswerOf } from '@/domain/questions/marking';
import { banks, child } from './support';

export const TODAY = '2026-10-12';
export const NOW = `${TODAY}T17:00:00+02:00`;

/**
 * A child who started the grade on 1 September and has given these answers, by notion id.
 * "RW R" is right then wrong yesterday, and right today.
 */
export function pupil(answers = {}, { grade = 'CE2', ...rest } = {}) {
  let learner = newLearner(grade, { date: '2026-09-01' });
  for (const [notionId, story] of Object.entries(answers)) {
    const questions = banks[grade].questions.filter((question) => question.notionId === notionId);
    story.split(' ').forEach((marks, day, days) => {
      const date = dateOfDay(dayNumber(TODAY) - days.length + 1 + day);
      for (const mark of marks) {
        const question = questions[(learner.answered * 23) % questions.length];
        const correct = mark === 'R';
        const given = correct ? rightAnswerOf(question) : mistakesOf(question)[0];
        learner = learnFrom(learner, question, { correct, given }, { date, now: Date.parse(date) });
      }
    });
  }
  return child({ grade, learner, ...rest });
}

export const notionsOfPeriod = (period, grade = 'CE2') =>
  banks[grade].notions.filter((notion) => notion.period === period);

/** The same answers on every notion of period 1. */
export const throughPeriodOne = (story, grade = 'CE2') =>
  Object.fromEntries(notionsOfPeriod(1, grade).map(({ id }) => [id, story]));
