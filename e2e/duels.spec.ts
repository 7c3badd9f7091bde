import { expect, test } from '@playwright/test';
import { accepted, PASSWORD } from '@/server/testing/client';
import {
  anEmail,
  back,
  challengeFrom,
  classesToDuels,
  classesToHome,
  classWith,
  duelsToPicker,
  enrolDevice,
  fillAccount,
  join,
  pickerToClasses,
  reopenDuels,
} from './duelsSupport';
import {
  answer,
  answerAndGoOn,
  button,
  byId,
  child,
  enterCode,
  launch,
  parisDate,
  playRound,
  questionOn,
  readCard,
  storedChild,
  text,
} from './support';

const lea = child();
const expectNoTextField = (page) =>
  expect(page.locator('input, textarea, [contenteditable]').filter({ visible: true })).toHaveCount(
    0,
  );

async function playAndLeave(page, isRight?) {
  const asked = await playRound(page, isRight);
  await byId(page, 'leave').tap();
  return asked.map(({ id }) => id);
}

/** Plays a duel, looking for a text field on each question, on each card and on Results. */
async function playWithNoTextField(page, rightAnswers) {
  const asked = [];
  for (let index = 0; index < 8; index++) {
    const { id, type } = await questionOn(page);
    asked.push(id);
    expect(type).not.toBe('type');
    await expectNoTextField(page);
    await answer(page, index < rightAnswers);
    if (index >= rightAnswers) {
      await readCard(page);
      await expectNoTextField(page);
      await byId(page, 'continue').tap();
    }
    await expect(page.getByTestId(`question-${id}`)).toHaveCount(0);
  }
  await expect(byId(page, 'results')).toBeVisible();
  await expectNoTextField(page);
  await byId(page, 'leave').tap();
  return asked;
}

test('acceptance 10: A challenges B, both play, and both see the scores and "done", with no text field', async ({
  page: a,
  browser,
}) => {
  const b = await (await browser.newContext()).newPage();
  await launch(a, { path: '/', language: 'en' });
  await pickerToClasses(a);
  await fillAccount(a, anEmail());
  await button(a, 'Create a code').tap();
  const code = await byId(a, 'class-code').innerText();
  await join(a, code);
  await enrolDevice(b, ` ${code.toLowerCase()} `, {
    children: [child({ n: 2, nickname: 'Tom' })],
    language: 'en',
  });

  await classesToDuels(a);
  await expect(byId(a, 'classmate')).toHaveText(['TomChallenge']);
  await expectNoTextField(a);
  await button(a, 'Challenge Tom').tap();
  const askedOfA = await playWithNoTextField(a, 6);
  await expect(byId(a, 'duel')).toContainText('Your score: 6 out of 8. Now it’s their turn.');
  await expect(button(a, 'Challenge Tom')).toHaveCount(0);

  await classesToDuels(b);
  await expect(byId(b, 'duel')).toHaveText('Léachallenges you!Play');
  await expectNoTextField(b);
  await button(b, 'Play against Léa').tap();
  expect(await playWithNoTextField(b, 4)).toEqual(askedOfA);
  expect(askedOfA).toHaveLength(8);

  await reopenDuels(a);
  await expect(byId(a, 'duel')).toContainText(/You won!.*Done.*6 out of 8You.*4 out of 8Tom/);
  await expect(byId(b, 'duel')).toContainText(/Léa won\..*Done.*4 out of 8You.*6 out of 8Léa/);
  for (const page of [a, b]) await expectNoTextField(page);
  await b.context().close();
});

test('acceptance 11: offline, Duels shows "No connection" and the Sentence puzzle works', async ({
  page,
  context,
}) => {
  // A phone has these files from its install. A browser fetches them after the first paint.
  const fetched = Promise.all(
    ['screens', 'ce2'].map((file) =>
      page.waitForEvent('requestfinished', (request) => request.url().includes(`/${file}-`)),
    ),
  );
  await launch(page, { language: 'en' });
  await fetched;
  await context.setOffline(true);
  await byId(page, 'mode-duel').tap();
  await expect(text(page, 'No connection')).toBeVisible();
  await back(page);
  await byId(page, 'mode-puzzle').tap();
  expect((await playRound(page)).map(({ type }) => type)).toEqual(Array(8).fill('order'));
  await byId(page, 'leave').tap();
  await byId(page, 'mode-duel').tap();
  await context.setOffline(false);
  await expect(text(page, 'Ask a parent to join a class')).toBeVisible();
});

test('only credentials, ids, nickname, avatar, question ids and scores leave the device, and nothing before sign-in', async ({
  page,
  context,
  baseURL,
}) => {
  const { code } = await classWith('Tom');
  const requests = [];
  const sockets = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));
  const isOwnFile = (request) =>
    request.method() === 'GET' &&
    /^\/(metadata\.json|favicon\.ico|(_expo|assets)\/[^?]*)?$/.test(
      request.url().replace(baseURL, ''),
    );
  const calls = () => requests.filter((request) => !isOwnFile(request));

  await launch(page, { path: '/' });
  await byId(page, 'profile').tap();
  await byId(page, 'mode-daily').tap();
  await playAndLeave(page, (index) => index % 2 === 0);
  await byId(page, 'mode-duel').tap();
  await duelsToPicker(page);
  await pickerToClasses(page);
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
  expect(calls().map((request) => request.url())).toEqual([]);

  const email = anEmail();
  await fillAccount(page, email);
  await join(page, code);
  await classesToDuels(page);
  await button(page, 'Défier Tom').tap();
  const questionIds = await playAndLeave(page, (index) => index > 2);
  await expect(byId(page, 'duel')).toContainText('à son tour');
  await duelsToPicker(page);
  await pickerToClasses(page);
  await button(page, 'Quitter la classe').tap();
  const left = page.waitForResponse('**/leave');
  await enterCode(page);
  await left;

  const id = expect.stringMatching(/^[0-9a-f-]{36}$/);
  const leaveToken = expect.stringMatching(/^[0-9a-f]{64}$/);
  const line = (request) =>
    `${request.method()} ${request
      .url()
      .replace(baseURL, '')
      .replace(/[0-9a-f-]{36}/, '{id}')
      .replace(code, '{code}')}`;
  const allowed = {
    'POST /auth/signup': { email, password: PASSWORD },
    'GET /auth/account': null,
    'POST /classes/{code}/members/{id}/leave': { leaveToken },
    'POST /classes/{code}/join': {
      memberId: lea.id,
      nickname: 'Léa',
      avatarEquipped: lea.equipped,
      leaveToken,
    },
    'GET /classes/{code}/members': null,
    'GET /duels?memberId={id}': null,
    'POST /duels': { classCode: code, fromMemberId: lea.id, toMemberId: id, questionIds },
    'POST /duels/{id}/score': { memberId: lea.id, score: 5 },
  };
  expect([...new Set(calls().map(line))].sort()).toEqual(Object.keys(allowed).sort());
  for (const request of calls()) expect(request.postDataJSON()).toEqual(allowed[line(request)]);
  const headers = (await Promise.all(calls().map((request) => request.allHeaders()))).flatMap(
    Object.keys,
  );
  expect(
    headers.filter(
      (name) =>
        !/^(accept.*|authorization|connection|content-(length|type)|host|origin|referer|sec-.*|user-agent)$/.test(
          name,
        ),
    ),
  ).toEqual([]);
  expect(sockets).toEqual([]);

  const token = calls()
    .map((request) => request.headers().authorization)
    .find(Boolean)
    .replace('Bearer ', '');
  const kept = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );
  expect([token, email, PASSWORD].filter((secret) => kept.includes(secret))).toEqual([]);
});

test('a score that could not be sent survives a restart and goes without Duels being opened', async ({
  page,
  context,
}) => {
  const {
    code,
    rivals: [tom],
  } = await classWith('Tom');
  const email = await enrolDevice(page, code);
  await accepted(tom.score(await challengeFrom(tom, lea), 8));
  await classesToDuels(page);
  await button(page, 'Jouer contre Tom').tap();
  await expect(byId(page, 'round')).toBeVisible();
  await context.setOffline(true);
  await playAndLeave(page);
  await expect(text(page, 'Pas de connexion')).toBeVisible();
  await expect(text(page, 'Ton score est gardé')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await pickerToClasses(page);
  expect((await accepted(tom.duels()))[0]).toMatchObject({ status: 'accepted', toScore: null });
  await fillAccount(page, email);
  await expect.poll(async () => (await accepted(tom.duels()))[0].toScore).toBe(8);
  await classesToDuels(page);
  await expect(byId(page, 'duel')).toContainText(/Égalité.*Terminé/);
  await expect.poll(async () => (await storedChild(page)).unsentScores).toEqual([]);
});

test('a duel is played at the daily limit, and resumes where it stopped', async ({ page }) => {
  const { code } = await classWith('Tom');
  await enrolDevice(page, code, {
    age: 9,
    children: [child({ days: { [parisDate()]: { counted: 10, rounds: 10, ms: 1 } } })],
  });
  await classesToHome(page);
  await expect(byId(page, 'mode-duel')).toBeDisabled();
  await button(page, 'Voir mes duels').tap();
  await button(page, 'Défier Tom').tap();
  for (let i = 0; i < 3; i++) await answerAndGoOn(page, true);
  const fourth = await questionOn(page);
  await button(page, 'Quitter la partie').tap();
  await button(page, 'J’arrête').tap();
  await button(page, 'Finir le duel contre Tom').tap();
  const rest = await playRound(page);
  expect([rest.length, rest[0].id]).toEqual([5, fourth.id]);
  await expect
    .poll(async () => (await storedChild(page)).days[parisDate()])
    .toMatchObject({ counted: 10, rounds: 11 });
});

test('a score finished offline goes on reconnection, while a sibling is playing', async ({
  page,
  context,
}) => {
  const {
    code,
    rivals: [tom],
  } = await classWith('Tom');
  await enrolDevice(page, code, { children: [lea, child({ n: 2, nickname: 'Noé' })] });
  await challengeFrom(tom, lea);
  await classesToDuels(page);
  await button(page, 'Jouer contre Tom').tap();
  await expect(byId(page, 'round')).toBeVisible();
  await context.setOffline(true);
  await playAndLeave(page);
  await duelsToPicker(page);
  await byId(page, 'profile').last().tap();
  await expect(byId(page, 'home')).toContainText('Noé');
  await context.setOffline(false);
  await expect.poll(async () => (await accepted(tom.duels()))[0].toScore).toBe(8);
});

test('Home shows that a challenge waits, until it is played', async ({ page }) => {
  const {
    code,
    rivals: [tom],
  } = await classWith('Tom');
  await enrolDevice(page, code);
  await challengeFrom(tom, lea);
  await classesToHome(page);
  await expect(byId(page, 'duels-to-play')).toHaveText(/Un duel t’attend/);
  await page.screenshot({ path: test.info().outputPath('home.png') });
  await byId(page, 'duels-to-play').tap();
  await button(page, 'Jouer contre Tom').tap();
  await playAndLeave(page);
  await expect(byId(page, 'duel')).toContainText('à son tour');
  await back(page);
  await expect(byId(page, 'home')).toBeVisible();
  await expect(byId(page, 'duels-to-play')).toHaveCount(0);
});

test('a challenge from another grade, or with a removed question, is closed from Home and both are told', async ({
  page,
}) => {
  const {
    code,
    rivals: [tom, zoe],
  } = await classWith('Tom', 'Zoé');
  await enrolDevice(page, code);
  await challengeFrom(tom, lea, 'CM2');
  await accepted(zoe.challenge({ memberId: lea.id }));
  await classesToHome(page);
  for (const rival of [tom, zoe])
    await expect
      .poll(() => accepted(rival.duels()))
      .toMatchObject([{ status: 'expired', reason: 'unplayable' }]);
  await expect(byId(page, 'duels-to-play')).toHaveCount(0);
  await byId(page, 'mode-duel').tap();
  await expect(byId(page, 'duel')).toContainText([/pas du même niveau/, /pas du même niveau/]);
  await expect(button(page, /Jouer contre/)).toHaveCount(0);
});

test('a challenger is told when the rival cannot play, and when the rival leaves', async ({
  page,
}) => {
  const {
    code,
    rivals: [tom],
  } = await classWith('Tom');
  await enrolDevice(page, code);
  await classesToDuels(page);
  async function challengeAndQuit() {
    await button(page, 'Défier Tom').tap();
    await answerAndGoOn(page, true);
    await button(page, 'Quitter la partie').tap();
    await button(page, 'J’arrête').tap();
    await expect(button(page, 'Finir le duel contre Tom')).toBeVisible();
  }

  await challengeAndQuit();
  await accepted(tom.close((await accepted(tom.duels()))[0]));
  await reopenDuels(page);
  await expect(byId(page, 'duel')).toContainText('pas du même niveau');

  await challengeAndQuit();
  await accepted(tom.parent.remove(code, tom.memberId));
  await reopenDuels(page);
  await expect(byId(page, 'duel')).toHaveText(/ton adversaire a quitté la classe/);
  await expect.poll(async () => (await storedChild(page)).unfinished).toEqual([]);
});

test('a challenge that crosses the rival’s shows theirs instead', async ({ page }) => {
  const {
    code,
    rivals: [tom],
  } = await classWith('Tom');
  await enrolDevice(page, code);
  await classesToDuels(page);
  await page.route('**/duels', (route) => challengeFrom(tom, lea).then(() => route.continue()));
  await button(page, 'Défier Tom').tap();
  await expect(text(page, 'Un duel est déjà en cours')).toBeVisible();
  await expect(button(page, 'Jouer contre Tom')).toBeVisible();
});

test('a silent server shows a spinner, then "No connection", and a broken one says so', async ({
  page,
}) => {
  const { code } = await classWith('Tom');
  await enrolDevice(page, code);
  await page.route('**/duels?*', () => undefined);
  await classesToDuels(page);
  await expect(byId(page, 'duels').getByRole('progressbar')).toBeVisible();
  await expect(text(page, 'Pas de connexion')).toBeVisible({ timeout: 60_000 });
  await page.route('**/duels?*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Portail Wi-Fi</h1>' }),
  );
  await button(page, 'Réessayer').tap();
  await expect(text(page, 'Les duels sont en panne')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'Réessayer').tap();
  await expect(button(page, 'Défier Tom')).toBeVisible();
});
