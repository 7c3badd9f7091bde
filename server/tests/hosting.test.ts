import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { Client } from 'pg';
import { buildServer } from '../app';
import { openEmbedded, openPostgres } from '../database';
import { lockFolder } from '../folderLock';
import { createServer } from '../index';
import { sessions } from '../schema';
import { readSettings } from '../settings';
import { STAND_IN_ACCOUNT } from '../standIn';
import { refused, sendTo } from '../testing/bed';
import { accepted, enrol, parentWith, PASSWORD, pupilWith, signUp } from '../testing/client';
import { CLUSTER_URL, lastingStorage, runSql, scratchFolder } from '../testing/databases';
import { startProcess } from '../testing/process';
import { killMidRush } from '../testing/rush';

async function serverWith(test, env) {
  const server = await createServer(readSettings({ LOG_LEVEL: 'silent', ...env }));
  test.after(() => server.close());
  return { server, send: sendTo(() => server) };
}

describe('hosting', () => {
  it('defaults to loopback and ./data, and names a bad setting', () => {
    const { HOST, DATA_DIR, STAND_IN } = readSettings({ HOST: '' });
    assert.deepEqual([HOST, DATA_DIR, STAND_IN], ['127.0.0.1', './data', false]);
    assert.throws(() => readSettings({ PORT: 'http' }), /PORT/);
  });

  it('will not start in production without PostgreSQL, or as the stand-in', async () => {
    await assert.rejects(startProcess({ NODE_ENV: 'production' }), /requires PostgreSQL/);
    assert.throws(
      () =>
        readSettings({
          NODE_ENV: 'production',
          STAND_IN: '1',
          DATABASE_URL: 'postgres://localhost/royaume',
        }),
      /STAND_IN cannot/,
    );
  });

  it('leaves routes added beside the API free, has no failure switch, and answers only the listed origins', async (test) => {
    const { server, send } = await serverWith(test, {
      ...(await lastingStorage()),
      CORS_ORIGINS: 'https://app.example.org',
    });
    server.get('/index.html', async () => 'page');
    server.setNotFoundHandler((_, reply) => reply.status(404).send({ own: true }));
    const page = await server.inject('/index.html');
    assert.deepEqual([page.body, page.headers['cache-control']], ['page', undefined]);
    assert.deepEqual(await send('PUT', '/stand-in/failure', { body: { failing: true } }), {
      status: 404,
      body: { own: true },
    });
    const allowed = async (origin) =>
      (
        await server.inject({
          method: 'OPTIONS',
          url: '/auth/account',
          headers: { origin, 'access-control-request-method': 'DELETE' },
        })
      ).headers['access-control-allow-origin'];
    assert.deepEqual(
      [await allowed('https://app.example.org'), await allowed('https://other.example.org')],
      ['https://app.example.org', undefined],
    );
  });

  it('runs as a stand-in with a fixed account and a failure switch', async (test) => {
    const { send } = await serverWith(test, { STAND_IN: '1' });
    assert.deepEqual(
      await accepted(
        send('POST', '/auth/login', { body: { email: 'any@example.org', password: PASSWORD } }),
      ),
      STAND_IN_ACCOUNT,
    );
    const parent = await signUp(send);
    assert.equal(parent.token, STAND_IN_ACCOUNT.token);
    const code = await parent.newClass();
    const [lea, tom] = [await enrol(parent, code), await enrol(parent, code)];
    await accepted(send('PUT', '/stand-in/failure', { body: { failing: true } }));
    await refused(lea.challenge(tom), 'serverError');
    await accepted(send('PUT', '/stand-in/failure', { body: { failing: false } }));
    await accepted(lea.challenge(tom));
  });

  it(
    'keeps a second server out of an embedded database until the first has closed',
    { skip: !!CLUSTER_URL },
    async (test) => {
      const DATA_DIR = scratchFolder();
      const { server } = await serverWith(test, { DATA_DIR });
      await Promise.all([
        assert.rejects(openEmbedded(DATA_DIR), /in use/),
        assert.rejects(startProcess({ DATA_DIR }), /in use/),
      ]);
      await server.close();
      const next = await startProcess({ DATA_DIR });
      await next.stop('SIGTERM');
      assert.match(next.url, /^http:\/\/127\.0\.0\.1:/);
      assert.deepEqual(readdirSync(DATA_DIR), ['pglite']);
    },
  );

  it('takes over a killed server’s lock, whatever process has its id now', async () => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'server.pid'), String(process.ppid));
    mkdirSync(join(folder, 'server.lock'));
    utimesSync(join(folder, 'server.lock'), 0, 0);
    const release = await lockFolder(folder);
    await release();
    assert.deepEqual(readdirSync(folder), ['server.pid']);
  });

  it(
    'lets servers migrate together, and outlives dropped connections',
    { skip: !CLUSTER_URL },
    async (test) => {
      const storage = await lastingStorage();
      const [{ send }] = await Promise.all([serverWith(test, storage), serverWith(test, storage)]);
      const parent = await signUp(send);
      await runSql(
        storage.DATABASE_URL,
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      await accepted(parent.call('POST', '/classes'));
    },
  );

  it(
    'outlives more connections dying at the start of a transaction than its pool holds',
    { skip: !CLUSTER_URL },
    async (test) => {
      const { send } = await serverWith(test, await lastingStorage());
      const parent = await signUp(send);
      const { query } = Client.prototype;
      const dying = test.mock.method(Client.prototype, 'query', function (config, ...rest) {
        const fatal = { text: 'select pg_terminate_backend(pg_backend_pid())' };
        return query.call(this, config.text === 'begin' ? fatal : config, ...rest);
      });
      for (let lost = 0; lost < 12; lost++)
        await refused(parent.call('DELETE', '/auth/account'), 'serverError');
      dying.mock.restore();
      await accepted(parent.call('DELETE', '/auth/account'));
    },
  );

  it('shows a test the errors that a server’s process logs, and no other line', async (test) => {
    const shown = test.mock.method(console, 'error', () => undefined);
    const { send, stop } = await startProcess({ STAND_IN: '1' });
    test.after(() => stop('SIGKILL'));
    await accepted(send('PUT', '/stand-in/failure', { body: { failing: true } }));
    await refused(send('POST', '/classes'), 'serverError');
    await stop('SIGTERM');
    assert.deepEqual(
      shown.mock.calls.map((call) => JSON.parse(call.arguments[0]).msg),
      ['request failed'],
    );
  });

  it('loses no acknowledged score when it is killed', async () => {
    const { acknowledged, cutOff, lost } = await killMidRush(await lastingStorage(), 10, 0.4);
    assert.ok(acknowledged >= 36 && cutOff > 0);
    assert.equal(lost, 0);
  });

  it('opens a database of the first format through the migrations', async (test) => {
    const dump = readFileSync(join(__dirname, 'format-1.sql'), 'utf8');
    const { DATABASE_URL, DATA_DIR } = await lastingStorage();
    if (DATABASE_URL) await runSql(DATABASE_URL, dump);
    else
      await PGlite.create(join(DATA_DIR, 'pglite')).then((old) =>
        old.exec(dump).finally(() => old.close()),
      );
    const database = await (DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR));
    const server = await buildServer({
      settings: readSettings({ LOG_LEVEL: 'silent' }),
      database,
      now: () => new Date('2027-01-07'),
    });
    test.after(() => server.close());

    const send = sendTo(() => server);
    const parent = parentWith(
      send,
      await accepted(
        send('POST', '/auth/login', { body: { email: 'tom@example.org', password: PASSWORD } }),
      ),
    );
    const members = await accepted(parent.members('CLASSE'));
    assert.deepEqual(
      members.map(({ nickname, avatarEquipped }) => [nickname, avatarEquipped.pet]),
      [
        ['Léa', 'fox'],
        ['Tom', 'fox'],
      ],
    );
    const tom = pupilWith(parent, 'CLASSE', members[1].memberId);
    const duels = await accepted(tom.duels());
    assert.deepEqual(
      duels.map(({ status, fromScore, toScore }) => [status, fromScore, toScore]),
      [
        ['pending', 4, null],
        ['done', 7, 5],
      ],
    );
    assert.equal((await accepted(tom.score(duels[0], 6))).status, 'done');
    assert.equal(await database.db.$count(sessions), 2 + 1);

    const creator = parentWith(
      send,
      await accepted(
        send('POST', '/auth/login', { body: { email: 'lea@example.org', password: PASSWORD } }),
      ),
    );
    assert.deepEqual(await accepted(creator.account()), {
      email: 'lea@example.org',
      members: [members[0]],
      classes: [{ code: 'CLASSE', closed: false, createdAt: '2027-01-06T09:00:08.000Z' }],
    });
    await accepted(tom.challenge(members[0]));
    await accepted(creator.remove('CLASSE', members[0].memberId));
    assert.deepEqual(
      (await accepted(tom.duels())).map(({ reason }) => reason),
      ['left'],
    );
  });
});
