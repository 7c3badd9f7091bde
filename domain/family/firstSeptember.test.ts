import { nextGradeToOffer, periodOf } from '../learner/schoolYear';
import { newChild, withProfile } from './child';

const AUGUST = '2027-08-25';
const profile = (awaitsSchool, grade = 'CP') => ({
  nickname: 'Léa',
  grade,
  crown: 'queen',
  easyReading: false,
  placement: { date: AUGUST, awaitsSchool },
});
const created = (...choices) => newChild('lea', profile(...choices), Date.parse(AUGUST));
const yearOf = (child) =>
  [AUGUST, '2027-09-01', '2028-01-10', '2028-09-01'].map((date) => [
    periodOf(child.learner, date),
    nextGradeToOffer(child, date),
  ]);

test('a child who enters CP in September starts at period 1, and is offered CE1 a year later', () => {
  expect(yearOf(created(true))).toEqual([
    [1, undefined],
    [1, undefined],
    [3, undefined],
    [5, 'CE1'],
  ]);
});

test('the parent can change that answer either way', () => {
  expect(yearOf(created(false))[1]).toEqual([5, 'CE1']);
  for (const answer of [true, false])
    expect(yearOf(withProfile(created(!answer), profile(answer)))).toEqual(yearOf(created(answer)));
});

test('in any other grade, the summer’s grade is the one just finished', () => {
  expect(yearOf(created(true, 'CE1'))[1]).toEqual([5, 'CE2']);
});
