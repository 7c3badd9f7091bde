import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { buildServer } from '../app';
import { purge } from '../purge';
import { duels, members, sessions } from '../schema';
import { readSettings } from '../settings';
import { testBed } from '../testing/bed';
import { accepted, aClass } from '../testing/client';

const DAY = 86_400_000;
const HOUR = 3_600_000;

describe('retention', () => {
  const bed = testBed();
  const now = () => new Date(bed.now);
  const count = (table, condition) => bed.database.db.$count(table, condition);

  async function purgeAfter(days) {
    bed.now += days * DAY;
    await purge({ db: bed.database.db, now });
  }

  it('erases a duel 30 days after the challenge, however it ended', async () => {
    const {
      code,
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    const done = await accepted(lea.challenge(tom));
    await Promise.all([lea.score(done, 1), tom.score(done, 2)]);
    await accepted(lea.challenge(tom));
    await purgeAfter(29.9);
    assert.equal(await count(duels, eq(duels.classCode, code)), 2);
    await purgeAfter(0.2);
    assert.equal(await count(duels, eq(duels.classCode, code)), 0);
  });

  it('erases a member idle for a year, and keeps one whose device asked for its duels', async () => {
    const {
      code,
      pupils: [active, idle],
    } = await aClass(bed.send, 2);
    await purgeAfter(364.9);
    await accepted(active.challenge(idle));
    assert.equal(await count(members, eq(members.classCode, code)), 2);
    await purgeAfter(0.2);
    const kept = await bed.database.db.select().from(members).where(eq(members.classCode, code));
    assert.deepEqual(
      kept.map(({ memberId }) => memberId),
      [active.memberId],
    );
    assert.equal(await count(duels, eq(duels.reason, 'left')), 1);
  });

  it('erases dead sessions at start-up and every hour', async (test) => {
    test.mock.timers.enable({ apis: ['setInterval'] });
    const sessionsOf = ({ teacher }) => count(sessions, eq(sessions.userId, teacher.userId));
    const first = await aClass(bed.send, 0);
    bed.now += 10 * DAY;
    const second = await aClass(bed.send, 0);

    bed.now += 360 * DAY;
    const database = { db: bed.database.db, close: async () => undefined };
    const server = await buildServer({ settings: readSettings({}), database, now });
    assert.deepEqual([await sessionsOf(first), await sessionsOf(second)], [0, 1]);

    bed.now += 10 * DAY;
    test.mock.timers.tick(HOUR);
    await server.close();
    assert.equal(await sessionsOf(second), 0);
  });
});
