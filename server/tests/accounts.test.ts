import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { KEPT_DAYS } from '../../domain/duels/retention';
import { sessions, users } from '../schema';
import { atOnce, refused, tally, testBed } from '../testing/bed';
import { aCard, accepted, aClass, parentWith, PASSWORD, signUp } from '../testing/client';

describe('accounts', () => {
  const bed = testBed();
  const enter = (door, email, password = PASSWORD) =>
    bed.send('POST', `/auth/${door}`, { body: { email, password } });

  it('reads an email without regard to case or surrounding spaces', async () => {
    const first = await accepted(enter('signup', '  Marie.Curie@Example.org '));
    const second = await accepted(enter('login', 'marie.curie@EXAMPLE.ORG'));
    assert.deepEqual(Object.keys(second).sort(), ['token', 'userId']);
    assert.equal(second.userId, first.userId);
    assert.notEqual(second.token, first.token);
    await refused(enter('signup', 'MARIE.CURIE@example.org'), 'emailTaken');
  });

  it('leaves the email free when a sign-up fails halfway', async () => {
    await bed.database.db.execute(
      sql`alter table sessions add constraint broken check (false) not valid`,
    );
    await refused(enter('signup', 'halfway@example.org'), 'serverError');
    await bed.database.db.execute(sql`alter table sessions drop constraint broken`);
    await accepted(enter('signup', 'halfway@example.org'));
  });

  it('makes one account of simultaneous sign-ups', async () => {
    assert.deepEqual(tally(await atOnce(5, () => enter('signup', 'twin@example.org'))), {
      200: 1,
      409: 4,
    });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    await signUp(bed.send, 'known@example.org');
    await refused(enter('login', 'known@example.org', 'not the password'), 'wrongCredentials');
    await refused(enter('login', 'unknown@example.org'), 'wrongCredentials');
  });

  it('takes a password whose accents another keyboard composes differently', async () => {
    const { userId } = await accepted(enter('signup', 'accent@example.org', 'écolière'));
    assert.equal(
      (await accepted(enter('login', 'accent@example.org', 'écolière'.normalize('NFD')))).userId,
      userId,
    );
  });

  it('stores neither the password nor the token', async () => {
    const { userId, token } = await signUp(bed.send);
    const [row] = await bed.database.db
      .select()
      .from(users)
      .innerJoin(sessions, eq(users.id, sessions.userId))
      .where(eq(users.id, userId));
    assert.match(row.users.passwordHash, /^\$argon2id\$/);
    assert.ok(!JSON.stringify(row).includes(token) && !JSON.stringify(row).includes(PASSWORD));
    await refused(bed.send('POST', '/classes', { token: row.sessions.tokenHash }), 'signedOut');
  });

  it('revokes on logout the token of that device alone', async () => {
    const phone = await signUp(bed.send, 'two@example.org');
    const tablet = parentWith(bed.send, await accepted(enter('login', 'two@example.org')));
    await accepted(phone.call('POST', '/auth/logout'));
    await refused(phone.call('POST', '/classes'), 'signedOut');
    await accepted(tablet.call('POST', '/classes'));
  });

  it('ends a session after a year', async () => {
    const parent = await signUp(bed.send);
    bed.now += (KEPT_DAYS.session - 1) * 86_400_000;
    await accepted(parent.call('POST', '/classes'));
    bed.now += 2 * 86_400_000;
    await refused(parent.call('POST', '/classes'), 'signedOut');
  });

  it('deletes an account with its members, closes their duels, and leaves the class to the others', async () => {
    const {
      code,
      teacher,
      pupils: [leaving, staying],
    } = await aClass(bed.send, 2);
    await accepted(leaving.challenge(staying));
    await accepted(leaving.parent.call('DELETE', '/auth/account'));
    await accepted(teacher.call('DELETE', '/auth/account'));
    await refused(leaving.duels(), 'signedOut');
    assert.equal(await bed.database.db.$count(users, eq(users.id, leaving.parent.userId)), 0);
    assert.deepEqual(
      (await accepted(staying.parent.members(code))).map(({ memberId }) => memberId),
      [staying.memberId],
    );
    const [{ status, reason }] = await accepted(staying.duels());
    assert.deepEqual([status, reason], ['expired', 'left']);
  });

  it('shows a parent their email, members and classes, and nobody else’s', async () => {
    const { code, teacher } = await aClass(bed.send, 1);
    const parent = await signUp(bed.send, 'own@example.org');
    const member = await accepted(parent.join(code));
    assert.deepEqual(await accepted(parent.account()), {
      email: 'own@example.org',
      members: [member],
      classes: [],
    });
    const { members, classes } = await accepted(teacher.account());
    assert.deepEqual(
      [members, classes],
      [[], [{ code, closed: false, createdAt: new Date(bed.now).toISOString() }]],
    );
  });

  it('tells a device with no session whether its account was deleted', async () => {
    const parent = await signUp(bed.send);
    const ask = () => bed.send('GET', `/auth/accounts/${parent.userId}`);
    assert.deepEqual(await ask(), { status: 204, body: undefined });
    await accepted(parent.call('DELETE', '/auth/account'));
    await refused(ask(), 'accountNotFound');
  });

  it('logs no password, token, email, nickname, code or address, even when the database fails', async () => {
    const parent = await signUp(bed.send, 'secret.parent@example.org');
    const code = await parent.newClass();
    await accepted(parent.join(code, aCard({ nickname: 'Zéphyrine' })));
    await refused(
      enter('login', 'secret.parent@example.org', 'a mistyped password'),
      'wrongCredentials',
    );
    await bed.server.inject({
      method: 'POST',
      url: '/auth/login',
      headers: { 'content-type': 'application/json' },
      payload: `{"password": ${PASSWORD}`,
    });
    await bed.server.inject(`/nowhere/${code}`);
    await bed.database.db.execute(
      sql`alter table members add constraint broken check (false) not valid`,
    );
    await refused(parent.join(code, aCard({ nickname: 'Zéphyrine' })), 'serverError');
    await bed.database.db.execute(sql`alter table members drop constraint broken`);

    const log = bed.log.join('');
    assert.match(log, /"route":"\/classes\/:code\/join"/);
    assert.match(log, /"code":"23514".*request failed/);
    assert.deepEqual(
      [PASSWORD, 'mistyped', parent.token, 'secret.parent', 'Zéphyrine', code, '127.0.0.1'].filter(
        (secret) => log.includes(secret),
      ),
      [],
    );
  });
});
