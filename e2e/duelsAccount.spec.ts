import { expect, test } from '@playwright/test';
import { signUp } from '@/server/testing/client';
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
import { button, byId, child, enterCode, launch, stored, storedChild, text } from './support';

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

for (const offline of [false, true]) {
  test(`deleting a child ${offline ? 'offline' : 'online'} removes their membership`, async ({
    page,
    context,
  }) => {
    const { code, members } = await classWith('Tom');
    const email = await enrolDevice(page, code, {
      children: [child(), child({ n: 2, nickname: 'Noé' })],
    });
    const queued = async () => (await stored(page, 'royaume.device')).unsentRemovals;
    await back(page);
    await context.setOffline(offline);
    await byId(page, 'edit-child').first().tap();
    await button(page, 'Supprimer ce profil').tap();
    await enterCode(page);
    await expect.poll(() => storedChild(page)).toBeNull();

    if (offline) {
      expect([await queued(), await nicknames(members)]).toEqual([
        [{ classCode: code, memberId: child().id }],
        ['Tom', 'Léa'],
      ]);
      await context.setOffline(false);
      await page.goto('/');
      await pickerToClasses(page);
      await fillAccount(page, email);
    }
    await expect.poll(() => nicknames(members)).toEqual(['Tom']);
    await expect.poll(queued).toEqual([]);
  });
}
