import { phone, settle, wait } from '@/testing/world';
import { readFileSync } from 'node:fs';
import { child, device } from '@/e2e/saves';
import { billing } from '@/services/billing';
import { install, phase, playing, respond, restart } from '@/testing/app';
import { deleteChild } from './erasure';
import { useFamily, wearItem, writer } from './family';
import { useLibrary } from './library';
import { leaveRound, requestRound } from './play';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const history = JSON.stringify({ version: 1, seen: { older: 1 }, days: {} });

jest.mock('@/lib/log');
beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** Runs `action`, then restarts the app on the disk as it was before each of its writes, and after the last. */
async function killAtEveryWrite(action, check) {
  const disks = [];
  await writer.flush();
  phone.beforeWrite = () => disks.push(new Map(phone.disk));
  await action();
  await writer.flush();
  for (const [i, disk] of [...disks, new Map(phone.disk)].entries()) {
    await restart(() => (phone.disk = new Map(disk)));
    await writer.flush();
    expect(useFamily.getState().leftAside).toEqual({});
    await check(i);
  }
  return disks.length;
}

async function playWithSaves() {
  requestRound({ mode: 'daily' });
  while (phase() === 'asking') {
    await wait(1000);
    respond(true);
    await wait(1000);
  }
  leaveRound();
  await settle();
}

test('killed at any write of a round, the child finishes it for exactly one reward, and has forgotten no question', async () => {
  const seen = Object.fromEntries(Array.from({ length: 149 }, (_, i) => [`past${i}`, 20_000]));
  await install(device({ now: NOW }), [
    child({ coins: 10, streak: 4, lastChallengeDate: '2027-03-09', learner: { seen } }),
  ]);
  const answeredAtRestart = [];
  const writes = await killAtEveryWrite(playWithSaves, async () => {
    answeredAtRestart.push(playing().learner.answered);
    expect(playing().coins).toBe(playing().learner.answered === 8 ? 41 : 10);
    await playWithSaves();
    expect(playing()).toMatchObject({
      coins: 41,
      xp: 31,
      stars: 3,
      streak: 5,
      unfinished: [],
      learner: { answered: 8 },
      days: { '2027-03-10': { rounds: 1 } },
    });
    expect(
      Object.keys({
        ...useLibrary.getState().histories[playing().id].value.seen,
        ...playing().learner.seen,
      }),
    ).toHaveLength(149 + 8);
  });
  expect(writes).toBeGreaterThan(8);
  expect([...new Set(answeredAtRestart)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('killed at any write of a purchase, the child has either the coins or the item', async () => {
  await install(device({ now: NOW }), [child({ coins: 50 })]);
  const states = [];
  await killAtEveryWrite(
    () => wearItem(playing().id, 'hat', 'cap'),
    () => states.push([playing().coins, playing().avatarItems]),
  );
  expect(states).toEqual([
    [50, []],
    [10, ['cap']],
  ]);
});

test('killed at any write of a deletion, the child is whole or wholly gone with the removal queued, and the sibling is untouched', async () => {
  const [leaving, sibling] = [child({ classCode: 'ABCDEF' }), child({ n: 2, coins: 5 })];
  await install(device({ now: NOW }), [leaving, sibling], {
    [`royaume.history.${leaving.id}`]: history,
    [`royaume.history.${sibling.id}`]: history,
  });
  const remaining = [];
  await killAtEveryWrite(
    () => deleteChild(leaving.id),
    () => {
      const { children, device: after } = useFamily.getState();
      const keys = [...phone.disk.keys()].filter((key) => key.includes(leaving.id));
      remaining.push(keys.length);
      expect(children).toEqual(keys.length ? [leaving, sibling] : [sibling]);
      expect(phone.disk.get(`royaume.history.${sibling.id}`)).toBe(history);
      if (!keys.length)
        expect(after.unsentRemovals).toEqual([{ classCode: 'ABCDEF', memberId: leaving.id }]);
    },
  );
  expect([...new Set(remaining)]).toEqual([2, 0]);
});

test('an unreadable history is left untouched, and a new one is kept beside it', async () => {
  const seen = Object.fromEntries(Array.from({ length: 150 }, (_, i) => [`past${i}`, 20_000]));
  const key = `royaume.history.${child().id}`;
  await install(device({ now: NOW }), [child({ learner: { seen } })], {
    [key]: '{"version":1,"seen":3}',
  });
  await playWithSaves();
  await restart();
  expect(phone.disk.get(key)).toBe('{"version":1,"seen":3}');
  expect(Object.values(useFamily.getState().leftAside)).toEqual(['unreadable']);
  expect(useLibrary.getState().histories[child().id].value.seen).toMatchObject(seen);
});

test('a save of the first release opens whole', async () => {
  jest.setSystemTime(Date.parse('2026-03-01T10:00:00Z'));
  const fixture = JSON.parse(readFileSync('testing/saves/format-1.json', 'utf8'));
  await restart(
    () =>
      (phone.disk = new Map(
        Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]),
      )),
  );
  const { device: opened, children, leftAside } = useFamily.getState();
  expect(leftAside).toEqual({});
  expect(opened).toEqual(fixture['royaume.device']);
  expect(await billing.restore()).toEqual(opened.entitlement);
  expect(children).toHaveLength(2);
  for (const save of children) {
    expect(save).toEqual(fixture[`royaume.child.${save.id}`]);
    expect(useLibrary.getState().histories[save.id].value).toEqual(
      fixture[`royaume.history.${save.id}`],
    );
  }
});
