import * as fc from 'fast-check';
import { aChild, at, madeUpBank } from '@/testing/fixtures';
import { MODES } from '@/types/play';
import { barrierOf, roundsLeft, tierOf } from './access';
import { withProfile } from './child';
import { afterTry, foldSecret, lockSecondsLeft, spellRecoveryKey } from './gate';
import { cleanNickname, nicknameFault } from './nickname';
import { trialEnd } from './trial';

const bank = madeUpBank();
const moment = at('2027-03-10');
const terms = (entitlement = { plan: 'none' }) => ({
  trialEndsAt: '2027-03-08T10:00:00.000Z',
  entitlement,
});

test('the trial ends seven days after the install, to the millisecond', () => {
  const end = Date.parse(trialEnd(at('2027-03-01').now));
  expect([tierOf(terms(), end - 1), tierOf(terms(), end)]).toEqual(['trial', 'free']);
});

test('an expired plan is the free tier, and the family plan never expires', () => {
  const monthly = terms({ plan: 'monthly', expiresAt: new Date(moment.now).toISOString() });
  expect([
    tierOf(monthly, moment.now - 1),
    tierOf(monthly, moment.now),
    tierOf(terms({ plan: 'family' }), 8e15),
  ]).toEqual(['monthly', 'free', 'family']);
});

test('at the limit, only the challenge and duels start', () => {
  const duel = {
    mode: 'duel',
    date: moment.date,
    countsTowardLimit: false,
    attempts: [],
    duel: { id: 'd', questionIds: [] },
  };
  const child = aChild({
    days: { '2027-03-10': { counted: 10, rounds: 10, ms: 0 } },
    unfinished: [duel],
  });
  expect(
    MODES.filter(
      (mode) => barrierOf({ mode, stage: 1, duelId: 'd' }, child, terms(), moment, bank) === null,
    ),
  ).toEqual(['daily', 'duel']);
  expect([
    roundsLeft(child, terms(), at('2027-03-11')),
    roundsLeft(child, terms({ plan: 'family' }), moment),
  ]).toEqual([10, Infinity]);
});

test('a saved duel that names a removed or a typed question does not start', () => {
  const idOf = (type) => bank.questions.find((question) => question.type === type).id;
  const refusals = [idOf('mcq'), idOf('type'), 'gone'].map((id) => {
    const duel = { id: 'd', questionIds: [id] };
    const child = aChild({ unfinished: [{ mode: 'duel', date: moment.date, attempts: [], duel }] });
    return barrierOf({ mode: 'duel', duelId: 'd' }, child, terms(), moment, bank);
  });
  expect(refusals).toEqual([null, 'noDuel', 'noDuel']);
});

test('the gate locks on exactly the third wrong try in a row, for 60 seconds', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 30 }), (tries) => {
      let [gate, wrong, now] = [{ wrongTries: 0 }, 0, moment.now];
      for (const right of tries) {
        gate = afterTry(gate, right, now);
        wrong = right ? 0 : wrong + 1;
        expect([0, 59_999, 60_000].map((ms) => lockSecondsLeft(gate, now + ms))).toEqual(
          wrong > 0 && wrong % 3 === 0 ? [60, 1, 0] : [0, 0, 0],
        );
        now += 60_000;
      }
    }),
  );
});

test('a recovery key has no look-alike character, and is read however it is typed', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 12, maxLength: 12 }), (bytes) => {
      const key = spellRecoveryKey(bytes);
      expect(key).toMatch(/^[^01ILO-]{4}-[^01ILO-]{4}-[^01ILO-]{4}$/);
      expect(foldSecret(` ${key.toLowerCase().replace('-', ' – ')}\n`)).toBe(foldSecret(key));
    }),
  );
});

test.each([
  ['Zoé', null],
  ['Jean-Baptiste d’Arc', null],
  ['ليلى', null],
  ['李', null],
  ['e\u0301'.repeat(20), null],
  ['𠮷'.repeat(20), null],
  ['a'.repeat(21), 'tooLong'],
  [`a${'\u0301'.repeat(500)}`, 'tooLong'],
  ['', 'blank'],
  [' \u00a0\u200b\u200d', 'blank'],
])('the nickname %j: %s', (nickname, fault) => expect(nicknameFault(nickname)).toBe(fault));

test('a nickname loses its stray spaces and controls', () =>
  expect(cleanNickname('  Le\u0301a \n\u202e Rose ')).toBe('Léa Rose'));

test('a new grade keeps rewards and history, and resets the level', () => {
  const child = aChild({ coins: 9, xp: 300 });
  const learner = { ...child.learner, level: 5, rightRun: 3, seen: { abcde: 1 } };
  expect(
    withProfile(
      { ...child, learner },
      { nickname: 'Léa', grade: 'CP', crown: 'queen', easyReading: false },
    ),
  ).toMatchObject({ coins: 9, xp: 300, learner: { level: 1, rightRun: 0, seen: { abcde: 1 } } });
});
