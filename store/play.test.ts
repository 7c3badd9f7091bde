import { setForeground, wait } from '@/testing/world';
import { msLeft } from '@/domain/round/timing';
import { child, device } from '@/e2e/saves';
import {
  begin,
  install,
  phase,
  playing,
  playToResults,
  respond,
  restart,
  session,
} from '@/testing/app';
import { advance, leaveRound, submitAnswer } from './play';

const timedMsLeft = () => msLeft(session(), performance.now());

const NOW = Date.parse('2027-03-10T09:00:00Z');

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await install(device({ now: NOW, age: 30 }), [child()]);
});

test('two taps 80 ms apart are one attempt, and a second Continue skips nothing', async () => {
  begin({ mode: 'quiz' });
  respond(false);
  await wait(80);
  respond(true);
  advance();
  advance();
  expect(session()).toMatchObject({ index: 1, round: { attempts: [{ correct: false }] } });
  expect(session().answer).toBeUndefined();
});

test('with 40 s left, a five-minute call leaves 40 s and is not time spent', async () => {
  begin({ mode: 'timed' });
  await wait(20_000);
  setForeground(false);
  await wait(300_000);
  setForeground(true);
  expect(timedMsLeft()).toBe(40_000);
  respond(false);
  await wait(15_000);
  expect(timedMsLeft()).toBe(40_000);
  expect(playing().days['2027-03-10'].ms).toBe(20_000);
});

test('an answer after the 60 seconds is not counted, and no answer means no star and no round', async () => {
  begin({ mode: 'timed' });
  await wait(60_000);
  submitAnswer('a');
  expect(session()).toMatchObject({ phase: 'results', outcome: { total: 0, stars: 0, coins: 0 } });
  expect(playing().days).toEqual({});
});

test('time goes to the date on which a round started, and quitting gives and counts nothing', async () => {
  begin({ mode: 'quiz' });
  leaveRound();
  expect(playing().days).toEqual({});
  begin({ mode: 'quiz' });
  await wait(24 * 3_600_000);
  respond(true);
  leaveRound();
  expect(playing()).toMatchObject({ coins: 0, learner: { answered: 1 } });
  expect(playing().days).toEqual({ '2027-03-10': { counted: 0, rounds: 0, ms: 120_000 } });
});

test('killed on Results, the rewards are kept and given once', async () => {
  begin({ mode: 'hunt' });
  playToResults((index) => index < 7);
  await restart();
  expect(playing()).toMatchObject({ coins: 24, xp: 24, stars: 2 });
  expect(phase()).toBe('closed');
});
