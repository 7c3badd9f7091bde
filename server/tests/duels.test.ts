import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { and, eq } from 'drizzle-orm';
import { DUELS_LISTED } from '../duels';
import { duels } from '../schema';
import { atOnce, refused, tally, testBed } from '../testing/bed';
import { aCard, accepted, aClass, QUESTION_IDS } from '../testing/client';
import { pairsOf } from '../testing/rush';

const HOUR = 3_600_000;

describe('duels', () => {
  const bed = testBed();
  const pupils = async (size = 2) => (await aClass(bed.send, size)).pupils;

  it('goes from pending to accepted to done, with the same questions for both', async () => {
    const [lea, tom, other] = await pupils(3);
    const duel = await accepted(lea.challenge(tom));
    assert.deepEqual(duel, {
      id: duel.id,
      classCode: lea.classCode,
      fromMemberId: lea.memberId,
      toMemberId: tom.memberId,
      questionIds: QUESTION_IDS,
      fromScore: null,
      toScore: null,
      status: 'pending',
      createdAt: new Date(bed.now).toISOString(),
    });
    assert.equal((await accepted(lea.score(duel, 0))).status, 'pending');
    assert.equal((await accepted(tom.accept(duel))).status, 'accepted');
    const done = await accepted(tom.score(duel, 8));
    assert.deepEqual(done, { ...duel, fromScore: 0, toScore: 8, status: 'done' });
    assert.deepEqual(await Promise.all([lea, tom, other].map((pupil) => accepted(pupil.duels()))), [
      [done],
      [done],
      [],
    ]);
    assert.deepEqual(await accepted(tom.accept(duel)), done);
  });

  it('keeps the first score sent', async () => {
    const [lea, tom] = await pupils();
    const duel = await accepted(lea.challenge(tom));
    await accepted(tom.score(duel, 3));
    assert.deepEqual(await accepted(tom.score(duel, 8)), {
      ...duel,
      toScore: 3,
      status: 'accepted',
    });
  });

  it('keeps both of two simultaneous scores, in 28 duels at once', async () => {
    const all = await pupils(8);
    await Promise.all(
      pairsOf(all).map(async ([from, to]) => {
        const duel = await accepted(from.challenge(to));
        await Promise.all([from.score(duel, 6), to.accept(duel), to.score(duel, 4)].map(accepted));
      }),
    );
    for (const pupil of all)
      assert.deepEqual(
        (await accepted(pupil.duels())).map(({ status, fromScore, toScore }) => [
          status,
          fromScore,
          toScore,
        ]),
        Array(7).fill(['done', 6, 4]),
      );
  });

  it('acknowledges one score when a player sends several at once', async () => {
    const [lea, tom] = await pupils();
    const duel = await accepted(lea.challenge(tom));
    const answers = await atOnce(9, (score) => accepted(lea.score(duel, score)));
    assert.equal(
      new Set([...answers, ...(await accepted(tom.duels()))].map(({ fromScore }) => fromScore))
        .size,
      1,
    );
  });

  it('allows one open duel per pair, whoever challenges and however fast', async () => {
    const [lea, tom] = await pupils();
    assert.deepEqual(
      tally(await atOnce(8, (i) => (i % 2 ? lea.challenge(tom) : tom.challenge(lea)))),
      { 200: 1, 409: 7 },
    );
    await refused(tom.challenge(lea), 'duelOpen');
    const [duel] = await accepted(lea.duels());
    await Promise.all([lea.score(duel, 1), tom.score(duel, 2)]);
    await accepted(tom.challenge(lea));
  });

  it('expires at 72 hours by the server’s clock, and frees the pair', async () => {
    const [lea, tom] = await pupils();
    const duel = await accepted(lea.challenge(tom));
    bed.now += 72 * HOUR - 1;
    assert.equal((await accepted(lea.score(duel, 7))).status, 'pending');
    await refused(tom.challenge(lea), 'duelOpen');
    bed.now += 1;
    assert.equal((await accepted(tom.duels()))[0].status, 'expired');
    await refused(tom.accept(duel), 'duelExpired');
    await refused(tom.score(duel, 8), 'duelExpired');
    await accepted(tom.challenge(lea));
    assert.deepEqual(await accepted(lea.score(duel, 7)), {
      ...duel,
      fromScore: 7,
      status: 'expired',
    });
  });

  it('is closed by a player who cannot play it, which tells both and frees the pair', async () => {
    const [lea, tom, other] = await pupils(3);
    const duel = await accepted(lea.challenge(tom));
    await accepted(lea.score(duel, 7));
    await refused(other.close(duel), 'notYours');
    assert.equal((await accepted(lea.close(duel))).status, 'pending');

    const closed = { ...duel, fromScore: 7, status: 'expired', reason: 'unplayable' };
    assert.deepEqual(await accepted(tom.close(duel)), closed);
    assert.deepEqual(await accepted(tom.close(duel)), closed);
    assert.deepEqual(await accepted(lea.duels()), [closed]);
    await accepted(tom.challenge(lea));
  });

  it('tells the rival of a child who leaves, and keeps none of that child’s scores', async () => {
    const [lea, tom] = await pupils();
    const finished = await accepted(lea.challenge(tom));
    await Promise.all([lea.score(finished, 1), tom.score(finished, 2)]);
    const open = await accepted(lea.challenge(tom));
    await accepted(lea.score(open, 7));
    await accepted(lea.parent.remove(lea.classCode, lea.memberId));
    assert.deepEqual(await accepted(tom.duels()), [{ ...open, status: 'expired', reason: 'left' }]);

    bed.now += 1000;
    await accepted(lea.parent.join(lea.classCode, aCard({ memberId: lea.memberId })));
    assert.deepEqual(await accepted(lea.duels()), []);
    await accepted(lea.challenge(tom));
  });

  it('never expires a finished duel', async () => {
    const [lea, tom] = await pupils();
    const duel = await accepted(lea.challenge(tom));
    await Promise.all([lea.score(duel, 1), tom.score(duel, 2)]);
    bed.now += 100 * HOUR;
    assert.equal((await accepted(lea.duels()))[0].status, 'done');
  });

  it('refuses a challenge to oneself or outside the class', async () => {
    const [[lea], [stranger]] = [await pupils(1), await pupils(1)];
    await refused(lea.challenge(lea), 'selfChallenge');
    await refused(lea.challenge({ memberId: lea.memberId.toUpperCase() }), 'selfChallenge');
    await refused(lea.challenge(stranger), 'memberNotFound');
    await refused(lea.score({ id: randomUUID() }, 1), 'duelNotFound');
  });

  it('lists an open duel however many were finished since', async () => {
    const [lea, tom, slow] = await pupils(3);
    const open = await accepted(lea.challenge(slow));
    for (let i = 0; i < DUELS_LISTED; i++) {
      bed.now += 1000;
      const duel = await accepted(lea.challenge(tom));
      await Promise.all([lea.score(duel, 1), tom.score(duel, 2)]);
    }
    const listed = await accepted(lea.duels());
    assert.deepEqual([listed.length, listed[0]], [DUELS_LISTED, open]);
  });

  it('never fails when members leave while they challenge each other', async () => {
    const all = await pupils(6);
    const answers = await Promise.all([
      ...pairsOf(all).map(([from, to]) => from.challenge(to)),
      ...all.map(({ parent, classCode, memberId }) => parent.remove(classCode, memberId)),
    ]);
    assert.equal(tally(answers)[500], undefined);
    assert.equal(tally(answers)[204], 6);
    const leftOpen = and(eq(duels.classCode, all[0].classCode), eq(duels.status, 'pending'));
    assert.equal(await bed.database.db.$count(duels, leftOpen), 0);
  });
});
