import { expect, test } from '@playwright/test';
import {
  answerAndGoOn,
  button,
  byId,
  child,
  enterCode,
  launch,
  openParent,
  storedChild,
  text,
} from './support';

const raw = (page, key) => page.evaluate((name) => localStorage.getItem(name), key);

const FAULTS = {
  'est illisible': '{"version":1,"coins":',
  'version plus récente': '{"version":2,"coins":12}',
};

for (const [message, save] of Object.entries(FAULTS)) {
  test(`a child’s save that is « ${message} » is kept, the parent is told, and the others play`, async ({
    page,
  }) => {
    await launch(page, {
      storage: { 'royaume.child.other': save, 'royaume.history.other': 'past' },
      path: '/',
    });
    await expect(text(page, message)).toBeVisible();
    await byId(page, 'profile').tap();
    await byId(page, 'mode-quiz').tap();
    await answerAndGoOn(page, true);
    await openParent(page);
    await expect(text(page, message)).toBeVisible();
    expect([
      await raw(page, 'royaume.child.other'),
      await raw(page, 'royaume.history.other'),
    ]).toEqual([save, 'past']);
  });

  test(`a device save that is « ${message} » is kept, and a new code gives the children back`, async ({
    page,
  }) => {
    await launch(page, { children: [child({ coins: 33 })], storage: { 'royaume.device': save } });
    await expect(text(page, message)).toBeVisible();
    await enterCode(page);
    await enterCode(page);
    await button(page, 'J’ai noté la clé').tap();
    await byId(page, 'profile').tap();
    await expect.poll(() => raw(page, 'royaume.device+')).toContain(child().id);
    await page.reload();
    await expect(byId(page, 'coins')).toHaveAccessibleName('33 pièces');
    expect(await raw(page, 'royaume.device')).toBe(save);
  });
}

test('full storage gives a message and destroys nothing; once there is room, everything is saved', async ({
  page,
}) => {
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await answerAndGoOn(page, true);
  await expect(text(page, 'La sauvegarde a échoué')).toBeVisible();
  expect(await storedChild(page)).toEqual(child());
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await answerAndGoOn(page, true);
  await expect(text(page, 'La sauvegarde a échoué')).toHaveCount(0);
  expect((await storedChild(page)).learner.answered).toBe(2);
});

test('a second tab cannot erase the first one’s progress, nor the other way round', async ({
  page,
  context,
}) => {
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);
  const second = await context.newPage();
  await second.goto('/play/hunt');
  await expect(text(page, 'ouvert dans un autre onglet')).toBeVisible();
  await byId(second, 'start').tap();
  await answerAndGoOn(second, true);
  await button(page, 'Jouer ici').tap();
  await byId(page, 'profile').tap();
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);
  await expect(text(second, 'ouvert dans un autre onglet')).toBeVisible();
  expect((await storedChild(page)).learner.answered).toBe(3);
});

test('a screen that crashes, or does not exist, offers a way back Home', async ({ page }) => {
  await page.route(/\/ce2-\w+\.js/, (route) => route.abort());
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  await expect(text(page, 'ça n’a pas marché')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retour à l’accueil').tap();
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);
  await page.goto('/nulle-part');
  await button(page, 'Retour à l’accueil').tap();
  await expect(byId(page, 'home')).toBeVisible();
});

test('only the child’s grade is fetched, compressed and cached, and every mode then works offline', async ({
  page,
  context,
}) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await launch(page, { path: '/' });
  await expect
    .poll(() => scripts.map((script) => script.url().match(/(\w+)-\w+\.js$/)[1]).sort())
    .toEqual(['ce2', 'entry', 'screens']);
  await page.waitForLoadState('networkidle');
  for (const script of scripts)
    expect(script.headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  await context.setOffline(true);
  await byId(page, 'profile').tap();
  for (const mode of ['daily', 'timed', 'puzzle', 'sort', 'hunt', 'quiz']) {
    await byId(page, `mode-${mode}`).tap();
    if (mode === 'timed') await byId(page, 'start').tap();
    await answerAndGoOn(page, false);
    await page.goBack();
    await button(page, 'J’arrête').tap();
  }
  await byId(page, 'mode-road').tap();
  await byId(page, 'stage-1').tap();
  await answerAndGoOn(page, true);
});
