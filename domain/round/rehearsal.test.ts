import * as fc from 'fast-check';
import { aChild, at, madeUpBank } from '@/testing/fixtures';
import { seededRandom } from '../common/random';
import { emptyHistory } from '../learner/history';
import { rehearsalFor } from './rehearsal';

const bank = madeUpBank();

const surroundings = (seed) => ({
  bank,
  child: aChild(),
  history: emptyHistory(),
  moment: at('2027-03-10'),
  random: seededRandom(seed),
  terms: {
    installDate: '2027-01-01T00:00:00Z',
    trialEndsAt: '2027-01-08T00:00:00Z',
    entitlement: { plan: 'none' },
  },
  tick: 0,
  inView: true,
  readsAloud: false,
});

test('a rehearsal asks in each mode, gives one verdict, and leaves the saves as they were', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const around = surroundings(seed);
      const saved = JSON.stringify([around.child, around.history]);

      const scenes = rehearsalFor(around).map(({ round, phase }) => `${round.mode} ${phase}`);

      expect(scenes).toEqual([
        'daily asking',
        'puzzle asking',
        'sort asking',
        'hunt asking',
        'quiz asking',
        'quiz verdict',
      ]);
      expect(JSON.stringify([around.child, around.history])).toBe(saved);
    }),
    { numRuns: 20 },
  );
});
