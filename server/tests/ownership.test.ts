import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { refused, testBed } from '../testing/bed';
import { aCard, accepted, aClass, enrol, parentWith, pupilWith, signUp } from '../testing/client';

describe('ownership', () => {
  const bed = testBed();

  async function scene() {
    const {
      code,
      teacher,
      pupils: [lea, tom, third],
    } = await aClass(bed.send, 3);
    const duel = await accepted(lea.challenge(tom));
    const state = () => Promise.all([accepted(tom.parent.members(code)), accepted(tom.duels())]);
    /** Every route that names a member, called for Tom by `parent`. */
    const asTom = (parent) => {
      const fake = pupilWith(parent, code, tom.memberId);
      return [
        parent.join(code, aCard({ memberId: tom.memberId, nickname: 'Intrus' })),
        parent.remove(code, tom.memberId),
        fake.challenge(third),
        fake.duels(),
        fake.accept(duel),
        fake.score(duel, 0),
        fake.close(duel),
      ];
    };
    return { code, teacher, lea, tom, third, duel, state, asTom };
  }

  it('refuses every route without a valid token', async () => {
    const { code, state, asTom } = await scene();
    const before = await state();
    for (const token of ['', 'made-up', 'stand-in-token']) {
      const nobody = parentWith(bed.send, { token, userId: '' });
      const calls = [
        ...asTom(nobody),
        nobody.members(code),
        nobody.account(),
        nobody.call('POST', '/classes'),
        nobody.call('POST', `/classes/${code}/close`),
        nobody.call('DELETE', `/classes/${code}`),
        nobody.call('POST', '/auth/logout'),
        nobody.call('DELETE', '/auth/account'),
      ];
      await Promise.all(calls.map((call) => refused(call, 'signedOut')));
    }
    assert.deepEqual(await state(), before);
  });

  it('lets no other account act for a member: not a stranger, the class’s creator, a classmate or the rival', async () => {
    const { teacher, lea, third, state, asTom } = await scene();
    const before = await state();
    for (const parent of [await signUp(bed.send), teacher, third.parent, lea.parent])
      await Promise.all(asTom(parent).map((call) => refused(call, 'notYours')));
    assert.deepEqual(await state(), before);
  });

  it('shows a class only to accounts with a member in it, which leaves out its creator', async () => {
    const { code, teacher } = await scene();
    await refused(teacher.members(code), 'notYours');
    await refused((await aClass(bed.send, 1)).pupils[0].parent.members(code), 'notYours');
  });

  it('keeps a duel to its two players, and its acceptance to the challenged one', async () => {
    const { lea, third, duel } = await scene();
    await refused(third.accept(duel), 'notYours');
    await refused(third.score(duel, 8), 'notYours');
    await refused(lea.accept(duel), 'notYours');
  });

  it('gives nothing to an account that enrols a member’s id in a class of its own', async () => {
    const { code, tom, third, duel, state } = await scene();
    const before = await state();
    const parent = await signUp(bed.send);
    const double = await enrol(parent, await parent.newClass(), aCard({ memberId: tom.memberId }));
    assert.deepEqual(await accepted(double.duels()), []);
    await Promise.all(
      [
        double.accept(duel),
        double.score(duel, 0),
        double.challenge(third, { classCode: code }),
      ].map((call) => refused(call, 'notYours')),
    );
    await accepted(parent.call('DELETE', '/auth/account'));
    assert.deepEqual(await state(), before);
  });
});
