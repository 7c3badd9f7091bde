import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BODY_LIMIT } from '../app';
import { refused, testBed } from '../testing/bed';
import { aCard, accepted, aClass, PASSWORD, QUESTION_IDS } from '../testing/client';

describe('bad input', () => {
  const bed = testBed();
  const post = (url, body) => bed.send('POST', url, { body });

  it('names the credential at fault', async () => {
    for (const email of [
      '',
      'marie',
      'marie@',
      'a b@example.org',
      'nul\0@example.org',
      `${'a'.repeat(250)}@example.org`,
      7,
      null,
    ])
      await refused(post('/auth/signup', { email, password: PASSWORD }), 'badEmail', 'email');
    for (const password of ['', '1234567', 'x'.repeat(129), 12345678, undefined])
      await refused(
        post('/auth/signup', { email: 'a@example.org', password }),
        'badPassword',
        'password',
      );
  });

  it('refuses a body that is too large, broken, missing or not JSON', async () => {
    const raw = async (payload, type = 'application/json') => {
      const response = await bed.server.inject({
        method: 'POST',
        url: '/auth/login',
        payload,
        headers: { 'content-type': type },
      });
      return { status: response.statusCode, body: response.json() };
    };
    await refused(post('/auth/login', { email: 'x'.repeat(BODY_LIMIT) }), 'tooLarge');
    for (const payload of ['{"email":', '', '{"__proto__": {"a": 1}}'])
      await refused(raw(payload), 'badJson');
    for (const payload of ['null', '[]', '"text"']) await refused(raw(payload), 'badRequest');
    await refused(raw('hello', 'text/plain'), 'notJson');
    await refused(post('/auth/login'), 'badRequest');
  });

  it('refuses an extra field on every route with a body', async () => {
    const {
      code,
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    const { id } = await accepted(lea.challenge(tom));
    const { memberId, parent } = tom;
    const bodies = {
      'POST /auth/signup': { email: 'a@example.org', password: PASSWORD },
      'POST /auth/login': { email: 'a@example.org', password: PASSWORD },
      'POST /auth/logout': {},
      'DELETE /auth/account': {},
      'POST /classes': {},
      [`POST /classes/${code}/join`]: aCard(),
      [`DELETE /classes/${code}/members/${memberId}`]: {},
      [`POST /classes/${code}/members/${memberId}/leave`]: { leaveToken: 'a'.repeat(64) },
      [`POST /classes/${code}/close`]: {},
      [`DELETE /classes/${code}`]: {},
      [`POST /duels/${id}/close`]: { memberId },
      'POST /duels': {
        classCode: code,
        fromMemberId: memberId,
        toMemberId: lea.memberId,
        questionIds: QUESTION_IDS,
      },
      [`POST /duels/${id}/accept`]: { memberId },
      [`POST /duels/${id}/score`]: { memberId, score: 1 },
    };
    for (const [route, body] of Object.entries(bodies))
      await refused(
        parent.call(...route.split(' '), { ...body, message: 'Salut !' }),
        'badRequest',
        'message',
      );
  });

  it('lets no free text into a member’s card', async () => {
    const {
      code,
      pupils: [{ parent }],
    } = await aClass(bed.send, 1);
    const join = (changes) => parent.join(code, aCard(changes));
    for (const avatarEquipped of [
      { hat: 'rendez-vous à midi' },
      { salut: 'cap' },
      { hat: 'fox' },
      { toString: 'cap' },
      { hat: 1 },
      ['cap'],
      'cap',
      null,
    ])
      await refused(join({ avatarEquipped }), 'badAvatar', 'avatarEquipped');
    for (const nickname of ['', '   ', '\0', 'x'.repeat(21), `a${'\u0301'.repeat(200)}`, 3])
      await refused(join({ nickname }), 'badNickname', 'nickname');
    await refused(join({ memberId: 'salut' }), 'badRequest', 'memberId');
    assert.equal((await accepted(parent.members(code))).length, 1);
  });

  it('takes only 8 different question ids, and a whole score from 0 to 8', async () => {
    const {
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    const seven = QUESTION_IDS.slice(1);
    for (const questionIds of [
      seven,
      [...QUESTION_IDS, 'iiii9'],
      [...seven, seven[0]],
      [...seven, 'salut toi'],
      [...seven, 'SALUT'],
      [...seven, 12345],
      'aaaa1',
    ])
      await refused(lea.challenge(tom, { questionIds }), 'badQuestions', 'questionIds');
    const duel = await accepted(lea.challenge(tom));
    for (const score of [-1, 9, 2.5, '3', null, undefined])
      await refused(lea.score(duel, score), 'badScore', 'score');
    await refused(lea.score({ id: 'nope' }, 1), 'badRequest', 'id');
    await refused(lea.parent.call('GET', '/duels'), 'badRequest', 'memberId');
  });
});
