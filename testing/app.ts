import { phone, settle } from './world';
import { MODE_RULES } from '@/domain/round/modes';
import { isRunning } from '@/domain/round/session';
import { storageOf } from '@/e2e/saves';
import { useAdBreak } from '@/store/adBreak';
import { useAdLog } from '@/store/adLog';
import { activeChildOf, loadFamily, useFamily, writer } from '@/store/family';
import { loadForPlay, useLibrary } from '@/store/library';
import { advance, requestRound, startRound, submitAnswer, usePlay } from '@/store/play';
import { answerTo } from './fixtures';

const atLaunch = new Set(phone.listeners);

/** Starts the app again on what the disk holds. `change` may rewrite the disk while it is down. */
export async function restart(change = () => {}) {
  phone.beforeWrite = () => {};
  await writer.flush();
  change();
  // Clearing the timers also resets the fake date.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  Object.assign(phone, { listeners: new Set(atLaunch), inForeground: true });
  for (const store of [useFamily, useLibrary, usePlay, useAdBreak, useAdLog])
    store.setState(store.getInitialState(), true);
  await loadFamily();
  await Promise.all(useFamily.getState().children.map(loadForPlay));
  await settle();
}

export const install = (device, children, more = {}) =>
  restart(
    () => (phone.disk = new Map(Object.entries({ ...storageOf(device, children), ...more }))),
  );

export const playing = () => activeChildOf(useFamily.getState());
export const session = () => usePlay.getState().session;
export const phase = () => session().phase;

export const respond = (right) => submitAnswer(answerTo(session().question, right));

/** Opens a round, past its start card if it has one. */
export function begin(request) {
  requestRound(request);
  startRound();
}

export function playToResults(isRight = (_index) => true) {
  while (isRunning(session())) {
    if (phase() === 'asking') respond(isRight(session().index));
    if (MODE_RULES[session().round.mode].timeLimitMs) jest.advanceTimersByTime(60_000);
    advance();
  }
}
