import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { duels } from '../schema';
import { atOnce, refused, tally, testBed } from '../testing/bed';
import { aCard, accepted, aClass, enrol, signUp } from '../testing/client';

describe('classes', () => {
  const bed = testBed();

  it('gives codes of 6 characters with no look-alikes', async () => {
    const teacher = await signUp(bed.send);
    const codes = await atOnce(20, teacher.newClass);
    assert.equal(new Set(codes).size, 20);
    for (const code of codes) assert.match(code, /^[A-HJKMNP-Z2-9]{6}$/);
  });

  it('reads a code without regard to case or spaces, and shows classmates only the card', async () => {
    const parent = await signUp(bed.send);
    const code = await parent.newClass();
    const card = aCard();
    const member = await accepted(
      parent.join(encodeURIComponent(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase()), card),
    );
    assert.deepEqual(member, {
      ...card,
      classCode: code,
      joinedAt: new Date(bed.now).toISOString(),
    });
    assert.deepEqual(await accepted(parent.members(code)), [member]);
  });

  it('answers 404 to an unknown code', async () => {
    const parent = await signUp(bed.send);
    await refused(parent.join('000000'), 'codeNotFound');
    await refused(parent.members('000000'), 'codeNotFound');
    await refused(parent.join('ABC'), 'badCode');
  });

  it('updates a member who joins again', async () => {
    const {
      code,
      pupils: [{ parent, memberId }],
    } = await aClass(bed.send, 1);
    const [before] = await accepted(parent.members(code));
    bed.now += 1000;
    await accepted(
      parent.join(code, { memberId, nickname: ' Zoé  B. ', avatarEquipped: { hat: 'crown' } }),
    );
    assert.deepEqual(await accepted(parent.members(code)), [
      { ...before, nickname: 'Zoé B.', avatarEquipped: { hat: 'crown' } },
    ]);
  });

  it('takes a child who joins another class out of the first', async () => {
    const {
      code,
      teacher,
      pupils: [mover, stayer],
    } = await aClass(bed.send, 2);
    await accepted(mover.challenge(stayer));
    await enrol(mover.parent, await teacher.newClass(), aCard({ memberId: mover.memberId }));
    assert.equal((await accepted(stayer.parent.members(code))).length, 1);
    assert.deepEqual(await accepted(mover.duels()), []);
  });

  it('gives 40 seats to 45 who ask at once, and still updates a member of a full class', async () => {
    const parent = await signUp(bed.send);
    const code = await parent.newClass();
    const { memberId } = await enrol(parent, code);
    const others = await atOnce(22, () => signUp(bed.send));
    assert.deepEqual(tally(await atOnce(44, (i) => others[i % 22].join(code))), {
      200: 39,
      409: 5,
    });
    await refused(parent.join(code), 'classFull');
    await accepted(parent.join(code, aCard({ memberId, nickname: 'Nour' })));
  });

  it('gives one account three seats in a class, and another once one is freed', async () => {
    const parent = await signUp(bed.send);
    const code = await parent.newClass();
    assert.deepEqual(tally(await atOnce(6, () => parent.join(code))), { 200: 3, 409: 3 });
    await refused(parent.join(code), 'tooManyMembers');
    const [{ memberId }] = await accepted(parent.members(code));
    await accepted(parent.join(code, aCard({ memberId, nickname: 'Nour' })));
    await accepted(parent.remove(code, memberId));
    await accepted(parent.join(code));
  });

  it('lets its creator close a class to newcomers, while its members play on', async () => {
    const {
      code,
      teacher,
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    const late = await signUp(bed.send);
    assert.equal((await accepted(teacher.call('POST', `/classes/${code}/close`))).closed, true);
    await refused(late.join(code), 'classClosed');
    await refused(lea.parent.join(code), 'classClosed');
    await accepted(lea.parent.join(code, aCard({ memberId: lea.memberId, nickname: 'Lili' })));
    await accepted(lea.challenge(tom));
    await accepted(teacher.call('POST', `/classes/${code}/open`));
    await accepted(late.join(code));
  });

  it('lets its creator delete a class, with its members and duels', async () => {
    const {
      code,
      teacher,
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    await accepted(lea.challenge(tom));
    await accepted(teacher.call('DELETE', `/classes/${code}`));
    await refused(lea.parent.members(code), 'codeNotFound');
    assert.deepEqual((await accepted(lea.parent.account())).members, []);
    assert.equal(await bed.database.db.$count(duels, eq(duels.classCode, code)), 0);
  });

  it('lets nobody else close, open or delete a class, or learn that it exists', async () => {
    const {
      code,
      teacher,
      pupils: [{ parent }],
    } = await aClass(bed.send, 1);
    for (const tried of [code, '000000']) {
      await refused(parent.call('POST', `/classes/${tried}/close`), 'notYours');
      await refused(parent.call('POST', `/classes/${tried}/open`), 'notYours');
      await refused(parent.call('DELETE', `/classes/${tried}`), 'notYours');
    }
    assert.equal((await accepted(teacher.account())).classes[0].closed, false);
  });

  it('removes a member for the device that holds its leave token, with no session', async () => {
    const {
      code,
      pupils: [tokenless],
    } = await aClass(bed.send, 1);
    const parent = await signUp(bed.send);
    const [token, other] = ['a'.repeat(64), 'b'.repeat(64)];
    const { memberId } = await enrol(parent, code, aCard({ leaveToken: token }));
    const leave = (id, leaveToken) =>
      bed.send('POST', `/classes/${code}/members/${id}/leave`, { body: { leaveToken } });

    await accepted(parent.join(code, aCard({ memberId, nickname: 'Nour' })));
    assert.ok(!JSON.stringify(await accepted(parent.members(code))).includes('leave'));
    await refused(leave(memberId, other), 'notYours');
    await refused(leave(memberId, ''), 'badRequest');
    await refused(leave(tokenless.memberId, token), 'notYours');
    await accepted(leave(memberId, token));
    await accepted(leave(memberId, token));
    assert.equal((await accepted(tokenless.parent.members(code))).length, 1);
  });

  it('makes one member of the same join sent at once', async () => {
    const parent = await signUp(bed.send);
    const [code, card] = [await parent.newClass(), aCard()];
    assert.deepEqual(tally(await atOnce(5, () => parent.join(code, card))), { 200: 5 });
    assert.equal((await accepted(parent.members(code))).length, 1);
  });

  it('removes a member, ends its duels, and takes the same removal twice', async () => {
    const {
      code,
      pupils: [leaving, staying],
    } = await aClass(bed.send, 2);
    const duel = await accepted(staying.challenge(leaving));
    await accepted(leaving.parent.remove(code, leaving.memberId));
    await accepted(leaving.parent.remove(code, leaving.memberId));
    assert.deepEqual(
      (await accepted(staying.parent.members(code))).map(({ memberId }) => memberId),
      [staying.memberId],
    );
    await refused(staying.score(duel, 5), 'duelExpired');
    await refused(leaving.parent.members(code), 'notYours');
  });

  it('refuses a rude nickname and passes real first names', async () => {
    const parent = await signUp(bed.send);
    const code = await parent.newClass();
    await refused(parent.join(code, aCard({ nickname: 'c0nnard' })), 'rudeNickname', 'nickname');
    await refused(parent.join(code, aCard({ nickname: 'grosconnard' })), 'rudeNickname');
    await refused(parent.join(code, aCard({ nickname: 'snap: @lea_2017' })), 'contactNickname');
    await refused(parent.join(code, aCard({ nickname: '06 12 34 56 78' })), 'badNickname');
    await refused(parent.join(code, aCard({ nickname: '\u3164' })), 'badNickname');
    const card = aCard();
    for (const nickname of ['Constance', 'Véronique', 'Hercule', 'محمد'])
      assert.equal((await accepted(parent.join(code, { ...card, nickname }))).nickname, nickname);
  });
});
