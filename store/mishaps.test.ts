import { phone, settle } from '@/testing/world';
import { dateOfDay, dayNumber } from '@/domain/common/calendar';
import { roundsLeft, tierOf } from '@/domain/family/access';
import { activityOver } from '@/domain/learner/report';
import { streakOn } from '@/domain/rewards/streak';
import { child, CODE, device, RECOVERY_KEY } from '@/e2e/saves';
import { currentMoment } from '@/lib/clock';
import { install, playing, restart } from '@/testing/app';
import { deleteChild, discardUnreadable } from './erasure';
import { updateChild, useFamily, writer } from './family';
import { foldHistory, followDate } from './library';
import { installDevice, replaceSecret, secondsLocked, trySecret } from './parent';

jest.mock('@/lib/log');

const TODAY = '2027-03-10';
const NOW = Date.parse(`${TODAY}T09:00:00Z`);
const DAY = 86_400_000;
const MANY_SEEN = Object.fromEntries(Array.from({ length: 150 }, (_, i) => [`past${i}`, 20_000]));

const family = () => useFamily.getState();
const tier = () => tierOf(family().device, Date.now());
const opens = (code) => trySecret('parentCodeHash', code);
const earn = (coins) => updateChild(playing().id, (before) => ({ ...before, coins }));

async function relaunchAt(time) {
  jest.setSystemTime(new Date(time));
  await restart();
}

function refuseWrites(when) {
  phone.beforeWrite = (key) => {
    if (when(key)) throw new Error('full');
  };
}

/** Ends the app with no chance to write what is still queued. */
function kill() {
  const disk = new Map(phone.disk);
  return restart(() => (phone.disk = disk));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('a wrong clock', () => {
  it('streak 30, opened once three days ahead, then corrected: streak 30', async () => {
    await install(device({ now: NOW }), [child({ streak: 30, lastChallengeDate: TODAY })]);
    await relaunchAt(NOW + 3 * DAY);
    expect(streakOn(playing(), currentMoment().date)).toBe(0);
    await relaunchAt(NOW);
    expect(streakOn(playing(), TODAY)).toBe(30);
  });

  it.each([
    ['before the fold', NOW],
    ['after the fold', Date.parse('2031-03-01')],
  ])('corrected %s, future days leave the report and the limit whole', async (_, foldedAt) => {
    const played = (from, count) =>
      Array.from({ length: count }, (_, i) => [
        dateOfDay(dayNumber(from) - i),
        { counted: 10, rounds: 10, ms: 60_000 },
      ]);
    const days = Object.fromEntries([...played(TODAY, 30), ...played('2031-03-01', 45)]);
    jest.setSystemTime(foldedAt);
    await install(device({ now: NOW, age: 60 }), [child({ days, learner: { seen: MANY_SEEN } })]);
    await foldHistory(playing().id);
    expect(playing().learner.seen).toEqual({});

    jest.setSystemTime(NOW);
    followDate();
    expect(activityOver(playing(), TODAY, 30)).toMatchObject({ rounds: 300, minutes: 30 });
    expect(roundsLeft(playing(), family().device, currentMoment())).toBe(0);
  });

  it.each(['2100-01-01', '2027-06-01', '2000-01-01'])(
    'a first launch on %s gives seven days from the correction',
    async (wrong) => {
      jest.setSystemTime(new Date(wrong));
      await install(device({ now: wrong }), [child()]);
      await relaunchAt(NOW);
      await relaunchAt(NOW + 7 * DAY - 1);
      expect(tier()).toBe('trial');
      await relaunchAt(NOW + 7 * DAY);
      expect(tier()).toBe('free');
    },
  );

  it.each(['1970-01-02', '2026-01-01', '2100-01-01'])(
    'a launch on %s neither shortens nor renews a true trial',
    async (wrong) => {
      await install(device({ now: NOW, age: 3 }), [child()]);
      await relaunchAt(wrong);
      await relaunchAt(NOW + 4 * DAY - 1);
      expect(tier()).toBe('trial');
      await relaunchAt(NOW + 4 * DAY);
      expect(tier()).toBe('free');
    },
  );

  it.each([-DAY, -61_000, DAY])('moved by %i ms, it leaves the lock its 60 seconds', async (ms) => {
    await install(device({ now: NOW }), [child()]);
    for (let i = 0; i < 3; i++) await opens('0000');
    jest.setSystemTime(NOW + ms);
    jest.advanceTimersByTime(59_000);
    expect([secondsLocked(family().device.gate), await opens(CODE)]).toEqual([1, false]);
    jest.advanceTimersByTime(1000);
    expect(await opens(CODE)).toBe(true);
  });

  it('set back across a restart, it neither lifts the lock nor makes it last', async () => {
    await install(device({ now: NOW }), [child()]);
    for (let i = 0; i < 3; i++) await opens('0000');
    await relaunchAt(NOW - 400 * DAY);
    expect(await opens(CODE)).toBe(false);
    jest.advanceTimersByTime(60_000);
    expect(await opens(CODE)).toBe(true);
  });
});

describe('full storage', () => {
  it('deleting a child makes room for the coins and the class removal that were waiting', async () => {
    const leaving = child({ n: 2, classCode: 'ABCDEF' });
    const history = `royaume.history.${leaving.id}`;
    await install(device({ now: NOW }), [child(), leaving], {
      [history]: '{"version":1,"seen":{},"days":{}}',
    });
    refuseWrites((key) => phone.disk.has(history) && !key.includes(leaving.id));
    earn(77);
    expect([await writer.flush(), family().saveFailed]).toEqual([false, true]);

    expect([await deleteChild(leaving.id), family().saveFailed]).toEqual([true, false]);
    await kill();
    expect(family().children.map(({ coins }) => coins)).toEqual([77]);
    expect(family().device.unsentRemovals).toHaveLength(1);
  });

  it('a deletion that the storage refuses is not reported as done', async () => {
    await install(device({ now: NOW }), [child()]);
    refuseWrites(() => true);
    expect(await deleteChild(child().id)).toBe(false);
  });

  it('a history that does not fit holds up no coins, and the child forgets nothing', async () => {
    await install(device({ now: NOW }), [child({ learner: { seen: MANY_SEEN } })]);
    refuseWrites((key) => key.startsWith('royaume.history.'));
    await foldHistory(playing().id);
    earn(77);
    await writer.flush();
    await kill();
    expect(playing()).toMatchObject({ coins: 77, learner: { seen: MANY_SEEN } });
  });

  it('a code that cannot be stored is not changed, now or later', async () => {
    await install(device({ now: NOW }), [child()]);
    refuseWrites(() => true);
    expect(await replaceSecret('parentCodeHash', '1357')).toBe(false);
    expect([await opens('1357'), await opens(CODE)]).toEqual([false, true]);
    await restart();
    expect([await opens('1357'), await opens(CODE)]).toEqual([false, true]);
  });
});

describe('a damaged record', () => {
  const sound = device({
    now: NOW,
    age: 30,
    entitlement: { plan: 'family' },
    language: 'en',
    activeChildId: child().id,
  });
  const damage = (text) => restart(() => phone.disk.set('royaume.device', text));

  it.each([
    ...Object.keys(sound).map((field) => [field, JSON.stringify({ ...sound, [field]: [0] })]),
    ['whole text', '{"version":1,"sa'],
  ])('of the device loses nothing when its %s is damaged', async (_, text) => {
    await install(sound, [child()]);
    await damage(text);
    expect(family().device).toEqual(sound);
    await restart();
    expect([family().device, phone.disk.get('royaume.device')]).toEqual([sound, text]);
  });

  it('of the device, with no copy, loses only the damaged field', async () => {
    await install({ ...sound, parentCodeHash: 7, trialEndsAt: 'soon' }, [child()]);
    expect(family().device).toEqual({ ...sound, parentCodeHash: '' });
    expect([await opens(''), await trySecret('recoveryKeyHash', RECOVERY_KEY)]).toEqual([
      false,
      true,
    ]);
  });

  it('of the device, with both secrets lost, keeps the plan and starts no new trial', async () => {
    await install({ ...sound, salt: 7, installDate: 7, trialEndsAt: 7 }, [child()]);
    expect(family().device).toBeUndefined();
    await installDevice('1357', RECOVERY_KEY, 'fr');
    expect(tier()).toBe('family');
    expect(Date.parse(family().device.trialEndsAt)).toBeLessThan(NOW);
  });

  it('can be discarded for good, which spares its successor and a newer save', async () => {
    const history = `royaume.history.${child().id}`;
    await install(sound, [child({ learner: { seen: MANY_SEEN } })], {
      [history]: '{',
      'royaume.child.broken': '{',
      'royaume.history.broken': 'past',
      'royaume.child.newer': '{"version":99}',
    });
    await foldHistory(playing().id);
    await damage('{');
    await settle();
    expect(Object.keys(family().leftAside)).toHaveLength(4);

    expect(await discardUnreadable()).toBe(true);
    expect(family().leftAside).toEqual({ 'royaume.child.newer': 'newer' });
    await kill();
    expect(family().leftAside).toEqual({ 'royaume.child.newer': 'newer' });
    expect([family().device, phone.disk.has('royaume.history.broken')]).toEqual([sound, false]);
    expect(JSON.parse(phone.disk.get(`${history}+`)).seen).toEqual(MANY_SEEN);
  });
});
