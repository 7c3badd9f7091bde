import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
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
    await enrol(parent, code);
    assert.deepEqual(tally(await atOnce(44, () => parent.join(code))), { 200: 39, 409: 5 });
    await refused(parent.join(code), 'classFull');
    const [{ memberId }] = await accepted(parent.members(code));
    await accepted(parent.join(code, aCard({ memberId, nickname: 'Nour' })));
  });

  it('makes one member of the same join sent at once', async () => {
    const parent = await signUp(bed.send);
    const [code, card] = [await parent.newClass(), aCard()];
    assert.deepEqual(tally(await atOnce(5, () => parent.join(code, card))), { 200: 5 });
    assert.equal((await accepted(parent.members(code))).length, 1);
  });

  it('removes a member with its duels, and takes the same removal twice', async () => {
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
    await refused(staying.score(duel, 5), 'duelNotFound');
    await refused(leaving.parent.members(code), 'notYours');
  });

  it('refuses a rude nickname and passes real first names', async () => {
    const parent = await signUp(bed.send);
    const code = await parent.newClass();
    await refused(parent.join(code, aCard({ nickname: 'c0nnard' })), 'rudeNickname', 'nickname');
    for (const nickname of ['Constance', 'Véronique', 'Hercule', 'محمد'])
      assert.equal((await accepted(parent.join(code, aCard({ nickname })))).nickname, nickname);
  });
});
