import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '../limits';
import { atOnce, refused, tally, testBed } from '../testing/bed';
import { aCard, accepted, aClass, enrol, PASSWORD, signUp } from '../testing/client';

describe('rate limits', () => {
  const bed = testBed();
  const logIn = (email, password, address?) =>
    bed.send('POST', '/auth/login', { body: { email, password }, address });

  it('lets a class of 30 sign up, mistype and join from one address', async () => {
    const code = await (await signUp(bed.send)).newClass();
    const pupils = await atOnce(30, async (i) => {
      const parent = await signUp(bed.send, `family${i}@example.org`);
      for (const typo of ['000001', '000002']) {
        await refused(logIn(`family${i}@example.org`, `typo ${typo}`), 'wrongCredentials');
        await refused(parent.join(typo), 'codeNotFound');
      }
      await accepted(logIn(`family${i}@example.org`, PASSWORD));
      return enrol(parent, code);
    });
    assert.equal((await accepted(pupils[0].parent.members(code))).length, 30);
  });

  it('gives an email 10 wrong passwords, even in parallel and from many addresses, then 15 minutes’ rest', async (test) => {
    test.mock.timers.enable({ apis: ['Date'] });
    await signUp(bed.send, 'target@example.org');
    assert.deepEqual(
      tally(
        await atOnce(25, (i) =>
          logIn(
            i % 2 ? 'target@example.org' : ' TARGET@example.org',
            `guess number ${i}`,
            `192.0.2.${i}`,
          ),
        ),
      ),
      { 401: 10, 429: 15 },
    );
    const response = await bed.server.inject({
      method: 'POST',
      url: '/auth/login',
      payload: { email: 'target@example.org', password: PASSWORD },
    });
    assert.deepEqual([response.statusCode, response.headers['retry-after']], [429, '900']);
    test.mock.timers.tick(15 * 60_000);
    await accepted(logIn('target@example.org', PASSWORD));
  });

  it('does not count right passwords', async () => {
    await signUp(bed.send, 'often@example.org');
    for (let i = 0; i < 12; i++) await accepted(logIn('often@example.org', PASSWORD));
  });

  it('stops one address from trying a password on many emails, whatever it claims to forward', async () => {
    const forged = (i) =>
      bed.server.inject({
        method: 'POST',
        url: '/auth/login',
        payload: { email: `v${i}@example.org`, password: PASSWORD },
        headers: { 'x-forwarded-for': `192.0.2.${i}` },
      });
    assert.deepEqual(
      tally((await atOnce(105, forged)).map(({ statusCode }) => ({ status: statusCode }))),
      { 401: 100, 429: 5 },
    );
    await refused(logIn('other@example.org', PASSWORD, '192.0.2.1'), 'wrongCredentials');
  });

  it('gives an account 10 wrong codes over both routes, then hides even a right one', async () => {
    const { code } = await aClass(bed.send, 0);
    const parent = await signUp(bed.send);
    assert.deepEqual(
      tally(
        await atOnce(20, (i) =>
          i % 2 ? parent.join(`0000${10 + i}`) : parent.members(`0000${10 + i}`),
        ),
      ),
      { 404: 10, 429: 10 },
    );
    await refused(parent.join(code), 'tooManyTries');
  });

  it('stops guesses spread over accounts, while families in the class play on', async () => {
    const {
      code,
      pupils: [lea, tom],
    } = await aClass(bed.send, 2);
    const guessers = await atOnce(11, () => signUp(bed.send));
    assert.deepEqual(tally(await atOnce(110, (i) => guessers[i % 11].join('000000'))), {
      404: 100,
      429: 10,
    });
    await accepted(lea.parent.join(code, aCard({ memberId: lea.memberId })));
    await accepted(lea.parent.members(code));
    await accepted(lea.challenge(tom));
  });

  it('bounds sign-ups, new classes and an account’s calls', async () => {
    const parent = await signUp(bed.send);
    assert.equal(
      tally(
        await atOnce(LIMITS.signUps.max, (i) =>
          bed.send('POST', '/auth/signup', {
            body: { email: `mass${i}@example.org`, password: PASSWORD },
          }),
        ),
      )[429],
      1,
    );
    assert.deepEqual(tally(await atOnce(21, () => parent.call('POST', '/classes'))), {
      200: 20,
      429: 1,
    });
    assert.ok(
      tally(await atOnce(2 * LIMITS.calls.max + 1, () => parent.call('GET', '/duels')))[429] > 0,
    );
  });
});
