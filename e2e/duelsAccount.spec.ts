import { expect, test } from '@playwright/test';
import { aCard, enrol, signUp } from '@/server/testing/client';
import {
  anEmail,
  back,
  classesToDuels,
  classWith,
  duelsToPicker,
  enrolDevice,
  fillAccount,
  join,
  pickerToClasses,
  send,
  typeClassCode,
} from './duelsSupport';
import {
  button,
  byId,
  child,
  enterCode,
  launch,
  setVisible,
  stored,
  storedChild,
  text,
} from './support';

const nicknames = async (members) => (await members()).map(({ nickname }) => nickname);

/** Gives the function that reads the token of the page's latest call. */
function watchToken(page) {
  let token;
  page.on(
    'request',
    (request) => (token = request.headers().authorization?.replace('Bearer ', '') ?? token),
  );
  return () => token;
}

test('the forms name each mistake and keep what was typed', async ({ page }) => {
  const email = anEmail();
  await signUp(send, email);
  const { code } = await classWith();
  await launch(page, {
    children: [child({ nickname: 'c0nnard' }), child({ n: 2 })],
    path: '/',
    language: 'en',
  });
  await pickerToClasses(page);
  await fillAccount(page, 'marie', 'short');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a valid email address.',
    'A password has 8 to 128 characters.',
  ]);
  await fillAccount(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await page.getByRole('radio', { name: 'Existing account' }).tap();
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toContainText('The email or the password is wrong.');
  await fillAccount(page, ` ${email.toUpperCase()}`);

  await typeClassCode(page, 'ABC');
  await expect(page.getByRole('alert')).toHaveText('A code has 6 letters and digits.');
  await typeClassCode(page, code);
  await expect(page.getByRole('alert')).toContainText('This nickname can’t be shown');
  const sibling = byId(page, 'child-class').last();
  await sibling.getByLabel('Class code').fill('000000');
  await sibling.getByRole('button').tap();
  await expect(sibling.getByRole('alert')).toHaveText('Code not found');
  await expect(sibling.getByLabel('Class code')).toHaveValue('000000');
});

test('a 401 clears the token and asks the parent to sign in again', async ({ page }) => {
  const { code } = await classWith('Tom');
  const token = watchToken(page);
  const email = await enrolDevice(page, code);
  await page.route(
    '**/duels?*',
    (route) => send('POST', '/auth/logout', { token: token() }).then(() => route.continue()),
    { times: 1 },
  );
  await classesToDuels(page);
  await expect(text(page, 'Demande à un parent de se reconnecter')).toBeVisible();
  await duelsToPicker(page);
  await pickerToClasses(page);
  await expect(text(page, 'Votre session a pris fin')).toBeVisible();
  await fillAccount(page, email);
  await classesToDuels(page);
  await expect(button(page, 'Défier Tom')).toBeVisible();
});

test('signing out revokes the token, and another account is told that the child is not its member', async ({
  page,
}) => {
  const { code, members } = await classWith('Tom');
  const token = watchToken(page);
  await enrolDevice(page, code);
  await button(page, 'Me déconnecter').tap();
  await expect
    .poll(async () => (await send('GET', `/classes/${code}/members`, { token: token() })).status)
    .toBe(401);
  await fillAccount(page, anEmail());
  await expect(text(page, 'Cet enfant n’est pas inscrit')).toBeVisible();
  await classesToDuels(page);
  await expect(text(page, 'Ta classe est introuvable')).toBeVisible();
  expect(await nicknames(members)).toEqual(['Tom', 'Léa']);
});

test('leaving the class, and deleting the account, each remove the child from it', async ({
  page,
}) => {
  const { code, members } = await classWith('Tom');
  const email = await enrolDevice(page, code);
  await button(page, 'Quitter la classe').tap();
  await enterCode(page);
  await expect.poll(() => nicknames(members)).toEqual(['Tom']);
  await join(page, code);
  expect(await nicknames(members)).toEqual(['Tom', 'Léa']);

  await button(page, 'Supprimer mon compte').tap();
  await enterCode(page);
  await expect(text(page, 'Votre compte est supprimé')).toBeVisible();
  expect(await nicknames(members)).toEqual(['Tom']);
  await expect.poll(async () => (await storedChild(page)).classCode).toBeUndefined();
  await signUp(send, email);
});

test('a new nickname reaches the class when Duels opens', async ({ page }) => {
  const { code, members } = await classWith('Tom');
  await enrolDevice(page, code);
  await back(page);
  await byId(page, 'edit-child').tap();
  await page.getByLabel('Prénom ou surnom').fill('Lili');
  await button(page, 'Enregistrer').tap();
  await expect(byId(page, 'parent-home')).toBeVisible();
  await back(page);
  await byId(page, 'profile').tap();
  await byId(page, 'mode-duel').tap();
  await expect.poll(() => nicknames(members)).toEqual(['Tom', 'Lili']);
});

async function deleteFirstChild(page) {
  await byId(page, 'edit-child').first().tap();
  await button(page, 'Supprimer ce profil').tap();
  await enterCode(page);
  await expect.poll(() => storedChild(page)).toBeNull();
}

const queuedRemovals = async (page) => (await stored(page, 'royaume.device')).unsentRemovals;

test('deleting a child while signed out removes their membership', async ({ page }) => {
  const { code, members } = await classWith('Tom');
  await enrolDevice(page, code);
  await button(page, 'Me déconnecter').tap();
  await back(page);
  await deleteFirstChild(page);
  await expect.poll(() => nicknames(members)).toEqual(['Tom']);
  await expect.poll(() => queuedRemovals(page)).toEqual([]);
});

test('deleting a child offline says that they may still be seen, and the next launch finishes it with no sign-in', async ({
  page,
  context,
}) => {
  const { code, members } = await classWith('Tom');
  await enrolDevice(page, code, { children: [child(), child({ n: 2, nickname: 'Noé' })] });
  await back(page);
  await context.setOffline(true);
  await deleteFirstChild(page);
  await expect(
    text(page, `Un profil supprimé peut encore apparaître dans la classe ${code}`),
  ).toBeVisible();
  expect([await queuedRemovals(page), await nicknames(members)]).toEqual([
    [{ classCode: code, memberId: child().id }],
    ['Tom', 'Léa'],
  ]);

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expect.poll(() => nicknames(members)).toEqual(['Tom']);
  await expect.poll(() => queuedRemovals(page)).toEqual([]);
});

test('leaving a class that the server will not confirm says so, and finishes by itself', async ({
  page,
}) => {
  const { code, members } = await classWith('Tom');
  await enrolDevice(page, code);
  await page.route('**/leave', (route) =>
    route.fulfill({ status: 500, json: { error: 'serverError' } }),
  );
  await button(page, 'Quitter la classe').tap();
  await enterCode(page);
  await expect(text(page, 'Léa peut encore apparaître')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('unconfirmed.png') });
  await expect(byId(page, 'other-member')).toHaveCount(0);
  await page.unrouteAll();
  await setVisible(page, false);
  await setVisible(page, true);
  await enterCode(page);
  await expect.poll(() => nicknames(members)).toEqual(['Tom']);
  await expect(byId(page, 'classes')).not.toContainText('peut encore apparaître');
  await expect(byId(page, 'other-member')).toHaveCount(0);
});

test('a member with no leave token, deleted while signed out, asks for the sign-in that removes it', async ({
  page,
}) => {
  const { code, members } = await classWith('Tom');
  const email = anEmail();
  await enrol(await signUp(send, email), code, aCard({ memberId: child().id }));
  await launch(page, { children: [child({ classCode: code })], path: '/parent' });
  await enterCode(page);
  await deleteFirstChild(page);
  await expect(text(page, /apparaît encore dans la classe.*connectez-vous/)).toBeVisible();
  await button(page, 'Classe et duels').tap();
  await page.getByRole('radio', { name: 'Connexion' }).tap();
  await fillAccount(page, email);
  await expect.poll(() => nicknames(members)).toEqual(['Tom']);
  await expect(byId(page, 'classes')).not.toContainText('apparaît encore');
});

test('after a reinstall, the parent sees their email and the old member, and removes it', async ({
  page,
}) => {
  const { code, members } = await classWith('Tom');
  const email = anEmail();
  await enrol(await signUp(send, email), code);
  await launch(page, { path: '/' });
  await pickerToClasses(page);
  await page.getByRole('radio', { name: 'Connexion' }).tap();
  await fillAccount(page, email);
  await expect(text(page, email)).toBeVisible();
  await expect(byId(page, 'other-member')).toContainText(`LéaClasse ${code}`);
  await join(page, code);
  await page.screenshot({ path: test.info().outputPath('reinstall.png') });
  await button(page, `Retirer Léa de la classe ${code}`).tap();
  await enterCode(page);
  await expect(byId(page, 'other-member')).toHaveCount(0);
  expect((await members()).slice(1)).toMatchObject([{ memberId: child().id }]);
});

test('a class’s creator closes it, then deletes it, and never sees a pupil', async ({ page }) => {
  await launch(page, { path: '/' });
  await pickerToClasses(page);
  await fillAccount(page, anEmail());
  await button(page, 'Créer un code').tap();
  const code = await byId(page, 'class-code').innerText();
  const family = await signUp(send);
  await enrol(family, code, aCard({ nickname: 'Zéphyrine' }));

  await button(page, 'Fermer les inscriptions').tap();
  await expect(byId(page, 'own-class')).toContainText('Inscriptions fermées');
  await page.screenshot({ path: test.info().outputPath('own-class.png') });
  await typeClassCode(page, code);
  await expect(page.getByRole('alert')).toContainText('n’accepte plus d’inscriptions');
  await expect(page.getByText('Zéphyrine')).toHaveCount(0);

  await button(page, 'Supprimer la classe').tap();
  await enterCode(page);
  await expect(text(page, code)).toHaveCount(0);
  expect((await family.members(code)).status).toBe(404);
});

for (const reload of [false, true]) {
  test(`an account deletion whose reply is lost is reported as done${reload ? ', after a restart' : ''}`, async ({
    page,
  }) => {
    const { code } = await classWith('Tom');
    await enrolDevice(page, code);
    await page.route('**/auth/account', async (route) => {
      if (route.request().method() === 'DELETE') await route.fetch();
      await route.abort();
    });
    if (reload) await page.route('**/auth/accounts/*', (route) => route.abort());
    await button(page, 'Supprimer mon compte').tap();
    await enterCode(page);

    if (reload) {
      await expect(text(page, 'n’a pas confirmé la suppression')).toBeVisible();
      await page.unrouteAll();
      await page.goto('/');
      await pickerToClasses(page);
    }
    await expect(text(page, 'Votre compte est supprimé')).toBeVisible();
    await expect(button(page, 'Créer mon compte')).toBeVisible();
  });
}
