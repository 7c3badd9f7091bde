import * as fc from 'fast-check';
import { aChild, answerTo, at, madeUpBank } from '@/testing/fixtures';
import { seededRandom } from '../common/random';
import { emptyHistory } from '../learner/history';
import { step } from './phases';
import { CLOSED, isFinished, isRunning } from './session';
import { msUntilAdvance } from './timing';

const bank = madeUpBank();
const DATE = '2027-03-10';
const FREE = {
  installDate: '2027-01-01T00:00:00Z',
  trialEndsAt: '2027-01-08T00:00:00Z',
  entitlement: { plan: 'none' },
};
const PRACTICE = { mode: 'practice', notionId: bank.notions[0].id };

/** Drives the reducer as the store does. */
function table(changes = {}) {
  const around = {
    bank,
    history: emptyHistory(),
    moment: at(DATE),
    random: seededRandom(1),
    terms: FREE,
  };
  const game = {
    session: CLOSED,
    child: aChild(changes),
    effects: [],
    tick: 0,
    inView: true,
    readsAloud: false,
  };
  game.send = (type, more = {}) => {
    const next = step(game.session, { type, ...more }, { ...game, ...around });
    game.session = next.session;
    game.child = next.child ?? game.child;
    game.effects.push(...(next.effects ?? []));
  };
  game.answer = (right) => game.send('answer', { given: answerTo(game.session.question, right) });
  game.play = (request, isRight = (_index) => true) => {
    game.send('open', { request });
    while (isRunning(game.session)) {
      game.answer(isRight(game.session.index));
      game.send('advance');
    }
  };
  game.ads = () => game.effects.filter((effect) => effect === 'showAd').length;
  return game;
}

test('correcting asks each mistake until it is right, and changes nothing in the save', () => {
  const game = table();
  game.play({ mode: 'quiz' }, (index) => index > 1);
  const { child, session } = game;
  const missed = session.round.attempts.slice(0, 2).map(({ questionId }) => questionId);

  game.send('correct');
  const asked = [false, true, true].map((right) => {
    const { id } = game.session.question;
    game.answer(right);
    game.send('advance');
    return id;
  });

  expect(asked).toEqual([missed[0], missed[0], missed[1]]);
  expect(game.session).toEqual({ ...session, toCorrect: [] });
  expect(game.child).toBe(child);
  expect(game.ads()).toBe(0);
});

test('a round counts when it reaches Results, and one that is quit never does', () => {
  const game = table();
  for (let round = 0; round < 10; round++) {
    game.send('open', { request: PRACTICE });
    game.answer(true);
    game.send('leave');
  }
  expect(game.child.days[DATE].counted).toBe(0);
  game.play(PRACTICE);
  expect(game.session.round.attempts.map(({ notionId }) => notionId)).toEqual(
    Array(8).fill(PRACTICE.notionId),
  );
  expect(game.child.days[DATE]).toMatchObject({ counted: 1, rounds: 1 });
});

test('practice asked for from Results comes after the ad, on a start card', () => {
  const game = table();
  game.play({ mode: 'quiz' });
  game.send('open', { request: PRACTICE });
  expect(game.session.phase).toBe('adBreak');
  game.send('adEnded', { shown: true });
  expect(game.session).toEqual({ phase: 'startCard', request: PRACTICE });
  expect(game.ads()).toBe(1);
});

test('practice asked for during a round asks before quitting it', () => {
  const game = table();
  game.send('open', { request: { mode: 'quiz' } });
  game.answer(false);
  game.send('open', { request: PRACTICE });
  expect(game.session).toMatchObject({ round: { mode: 'quiz' }, quitting: { next: PRACTICE } });
});

test('a timed round keeps its time after the last answer, and the best score', () => {
  const game = table({ timedBest: 1 });
  game.send('open', { request: { mode: 'timed' } });
  game.send('start');
  for (const tick of [5000, 10_000]) {
    game.tick = tick;
    game.answer(true);
    game.send('advance');
  }
  expect(msUntilAdvance(game.session, game)).toBe(50_000);
  game.tick = 60_000;
  game.send('advance');
  expect(game.session.outcome).toMatchObject({ total: 2, isNewBest: true });
  expect(game.child).toMatchObject({ timedBest: 2, days: { [DATE]: { ms: 60_000 } } });
});

test('a timed round with no answer is neither counted nor followed by an ad', () => {
  const game = table();
  game.send('open', { request: { mode: 'timed' } });
  game.send('start');
  game.tick = 60_000;
  game.send('advance');
  game.send('leave');
  expect([game.session, game.child.days, game.ads()]).toEqual([CLOSED, {}, 0]);
});

test('Results celebrates a notion only when its state really changed', () => {
  const game = table();
  game.play(PRACTICE, (index) => index === 7);
  expect(game.session.outcome).toMatchObject({
    acquired: [],
    recovered: [],
    toReview: PRACTICE.notionId,
  });
  game.send('leave');
  game.send('adEnded', { shown: false });
  game.play(PRACTICE);
  expect(game.session.outcome).toMatchObject({
    acquired: [],
    recovered: [PRACTICE.notionId],
    toReview: undefined,
  });
});

test('whatever the events, an ad follows only Results, once, and rewards come once a round', () => {
  const requests = fc.constantFrom(
    { mode: 'daily' },
    { mode: 'timed' },
    { mode: 'road', stage: 1 },
    PRACTICE,
  );
  const moves = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(fc.constant('answer'), fc.boolean()) },
    fc.tuple(fc.constant('open'), requests),
    fc.tuple(
      fc.constantFrom(
        'start',
        'advance',
        'back',
        'keepPlaying',
        'correct',
        'leave',
        'adEnded',
        'wait',
      ),
    ),
  );
  let adsSeen = 0;

  fc.assert(
    fc.property(fc.array(moves, { minLength: 100, maxLength: 200 }), (played) => {
      const game = table();
      const outcomes = new Set();
      for (const [move, detail] of played) {
        const [before, adsBefore] = [game.session, game.ads()];
        if (move === 'wait') game.tick += 40_000;
        else if (move !== 'answer') game.send(move, { request: detail, shown: true });
        else if (game.session.question) game.answer(detail);
        if (game.session.outcome) outcomes.add(game.session.outcome);
        if (game.ads() > adsBefore) expect(isFinished(before) || !!before.outcome).toBe(true);
        if (move === 'answer') game.send('advance');
        if (game.session.outcome) outcomes.add(game.session.outcome);
      }
      expect(game.ads()).toBeLessThanOrEqual(outcomes.size);
      expect(game.child.coins).toBe([...outcomes].reduce((sum, { coins }) => sum + coins, 0));
      adsSeen += game.ads();
    }),
    { numRuns: 60 },
  );
  expect(adsSeen).toBeGreaterThan(20);
});
