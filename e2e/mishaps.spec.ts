import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { expectAccessible, expectNothingClipped } from './layout';
import {
  answerAndGoOn,
  button,
  byId,
  child,
  CODE,
  enterCode,
  launch,
  openParent,
  questionOn,
  setVisible,
  stored,
  storedChild,
  text,
} from './support';

const NOW = '2027-03-10T10:00:00+01:00';
const codeField = (page) => page.getByLabel('Code parent').filter({ visible: true });

test.use({ viewport: { width: 360, height: 640 } });

async function look(page, screen) {
  await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
  await expectNothingClipped(page);
  await expectAccessible(page);
}

async function relaunchAt(page, time, path = '/home') {
  await page.clock.setSystemTime(new Date(time));
  await page.goto(path);
}

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

test.describe('the gate', () => {
  for (const [what, path, control] of [
    ['a deletion', `/parent/child/${child().id}`, 'Supprimer ce profil'],
    ['a purchase', '/parent/plans', /famille à vie/],
  ]) {
    test(`drops the prompt of ${what} when it closes, so the code only opens it again`, async ({
      page,
    }) => {
      await launch(page, { path });
      await enterCode(page);
      await button(page, control).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await setVisible(page, false);
      await setVisible(page, true);
      await expect(byId(page, 'gate')).toBeVisible();
      await enterCode(page);

      await expect(button(page, control)).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect((await stored(page, 'royaume.device')).entitlement).toEqual({ plan: 'none' });
      expect(await storedChild(page)).not.toBeNull();
    });
  }

  test('closes after five idle minutes, counted from the last touch', async ({ page }) => {
    await launch(page, { now: NOW, path: '/parent' });
    await enterCode(page);
    await expect(byId(page, 'parent-home')).toBeVisible();
    await page.clock.fastForward('04:00');
    await page.getByRole('radio', { name: 'Léa' }).tap();
    await page.clock.fastForward('04:00');
    await page.clock.runFor(2000);
    await expect(byId(page, 'gate')).toHaveCount(0);
    await page.clock.fastForward('01:00');
    await expect(byId(page, 'gate')).toBeVisible();
    await expect(byId(page, 'parent-home')).toHaveCount(0);
  });

  test('stays locked when the clock is set back, for 60 seconds and no more', async ({ page }) => {
    await launch(page, { now: NOW, path: '/parent' });
    for (const answer of ['Encore 2 essais', 'Encore 1 essai', 'Trop d’essais']) {
      await enterCode(page, '0000');
      await expect(text(page, answer)).toBeVisible();
    }
    await relaunchAt(page, '2026-03-10', '/parent');
    await expect(text(page, 'Trop d’essais')).toBeVisible();
    await expect(codeField(page)).toHaveCount(0);
    await page.clock.fastForward('01:00');
    await enterCode(page);
    await expect(byId(page, 'parent-home')).toBeVisible();
  });

  test('says what is left to do without the recovery key', async ({ page }) => {
    await launch(page, { path: '/parent' });
    await button(page, 'Code oublié').tap();
    await expect(text(page, /désinstaller puis réinstaller.*seront alors perdus/)).toBeVisible();
    await look(page, 'no-key');
  });
});

test.describe('a wrong clock', () => {
  test('streak 30, opened once three days ahead, then corrected: streak 30', async ({ page }) => {
    const children = [child({ streak: 30, lastChallengeDate: '2027-03-09' })];
    await launch(page, { now: '2027-03-13T10:00:00+01:00', children });
    await expect(byId(page, 'streak')).toHaveText(/\b0 jour$/);
    await relaunchAt(page, NOW);
    await expect(byId(page, 'streak')).toHaveText(/30 jours/);
  });

  test('a first launch in 2100 gives seven days of trial from the correction', async ({ page }) => {
    await launch(page, { now: '2100-01-01T10:00:00Z' });
    await expect(byId(page, 'home')).toBeVisible();
    await relaunchAt(page, NOW);
    await expect
      .poll(async () => (await stored(page, 'royaume.device')).trialRestartedAt)
      .toContain('2027-03-10');
    await expect(byId(page, 'home')).not.toContainText('10 parties');
    await relaunchAt(page, '2027-03-18');
    await expect(byId(page, 'home')).toContainText('10 parties');
  });
});

test.describe('saves', () => {
  test('with storage full, deleting a child frees room for a sibling’s answers', async ({
    page,
  }) => {
    const leaving = child({ n: 2, nickname: 'Noé' });
    const seen = Object.fromEntries(Array.from({ length: 2000 }, (_, i) => [`q${i}`, 20_000]));
    const history = JSON.stringify({ version: 1, seen, days: {} });
    await launch(page, {
      children: [child(), leaving],
      storage: { [`royaume.history.${leaving.id}`]: history },
    });
    await byId(page, 'mode-quiz').tap();
    await fillStorage(page);
    await answerAndGoOn(page, true);
    await expect(text(page, 'La sauvegarde a échoué')).toBeVisible();

    await page.goBack();
    await button(page, 'J’arrête').tap();
    await page.getByLabel('Profils').tap();
    await button(page, 'Parents').tap();
    await enterCode(page);
    await byId(page, 'edit-child').last().tap();
    await button(page, 'Supprimer ce profil').tap();
    await enterCode(page);
    await expect(text(page, 'Le profil est supprimé')).toBeVisible();
    await expect(text(page, 'La sauvegarde a échoué')).toHaveCount(0);

    await page.goto('/');
    await expect(byId(page, 'profile')).toHaveCount(1);
    expect((await storedChild(page)).learner.answered).toBe(1);
  });

  test('a code that cannot be stored is not said to be changed', async ({ page }) => {
    await launch(page, { path: '/parent/code' });
    await enterCode(page);
    await expect(text(page, 'Choisissez un code parent')).toBeVisible();
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('', 'QuotaExceededError');
      };
    });
    await enterCode(page, '1357');
    await enterCode(page, '1357');
    await expect(text(page, 'L’ancien reste valable')).toBeVisible();
    await expect(text(page, 'Le code est changé')).toHaveCount(0);
    await openParent(page);
  });

  test('the parent can discard an unreadable save, and the warning goes for good', async ({
    page,
  }) => {
    await launch(page, { storage: { 'royaume.child.other': '{"version":1,' }, path: '/parent' });
    await enterCode(page);
    await expect(button(page, 'Effacer la sauvegarde illisible')).toBeVisible();
    await look(page, 'unreadable');
    await button(page, 'Effacer la sauvegarde illisible').tap();
    await enterCode(page);
    await expect(text(page, 'illisible')).toHaveCount(0);
    await page.goto('/');
    await expect(byId(page, 'profile')).toHaveCount(1);
    await expect(text(page, 'illisible')).toHaveCount(0);
  });

  test('an unreadable device record keeps the code, the trial’s end and the plan', async ({
    page,
  }) => {
    await launch(page, { age: 30, entitlement: { plan: 'family' } });
    await expect.poll(() => stored(page, 'royaume.copy.device')).not.toBeNull();
    const before = await stored(page, 'royaume.device');
    await page.goto('/metadata.json');
    await page.evaluate(() => localStorage.setItem('royaume.device', '{"version":1,"sa'));

    await page.goto('/');
    await expect(text(page, 'Qui joue')).toBeVisible();
    await expect.poll(() => stored(page, 'royaume.device+')).toEqual(before);
    await button(page, 'Parents').tap();
    await enterCode(page, '0000');
    await expect(text(page, 'Code incorrect')).toBeVisible();
    await enterCode(page, CODE);
    await expect(byId(page, 'parent-home')).toBeVisible();
  });

  test('the first release’s saves open whole, and both children play on', async ({ page }) => {
    const saves = JSON.parse(readFileSync('testing/saves/format-1.json', 'utf8'));
    const storage = Object.fromEntries(
      Object.entries(saves).map(([key, record]) => [key, JSON.stringify(record)]),
    );
    await launch(page, { now: '2026-03-01T10:00:00Z', children: [], storage, path: '/' });
    for (const n of [1, 2]) {
      const { nickname, coins, streak, learner } = saves[`royaume.child.${child({ n }).id}`];
      await page.goto('/');
      await byId(page, 'profile').filter({ hasText: nickname }).tap();
      await expect(byId(page, 'coins')).toHaveAccessibleName(`${coins} pièces`);
      await expect(byId(page, 'streak')).toContainText(`${streak} jours`);
      await byId(page, 'mode-quiz').tap();
      await answerAndGoOn(page, true);
      await expect
        .poll(async () => (await storedChild(page, child({ n }))).learner.answered)
        .toBe(learner.answered + 1);
    }
    await openParent(page);
    await expect(text(page, /illisible|plus récente/)).toHaveCount(0);
  });
});

test('a child who did not play last gets their own Home, and their own round', async ({ page }) => {
  const lea = child({ coins: 185, roadStars: [3, 2] });
  const tom = child({ n: 2, nickname: 'Tom', grade: 'CP', coins: 12 });
  await launch(page, { children: [lea, tom], activeChildId: lea.id, path: '/' });
  // Léa's Home is built ahead, out of sight.
  await expect(page.getByTestId('coins')).toContainText('185');

  await byId(page, 'profile').filter({ hasText: 'Tom' }).tap();

  await expect(byId(page, 'home')).toContainText('Bonjour, Tom');
  await expect(byId(page, 'coins')).toContainText('12');
  await expect(byId(page, 'mode-road')).toContainText('Étape 1 sur');
  await byId(page, 'mode-daily').tap();
  expect((await questionOn(page)).grade).toBe('CP');
});

test('two children of one name are told apart everywhere', async ({ page }) => {
  const names = ['Léa (CE2)', 'Léa (CP)'];
  await launch(page, { children: [child(), child({ n: 2, grade: 'CP' })], path: '/' });
  await expect(byId(page, 'profile')).toContainText(names);
  await look(page, 'picker');
  await openParent(page);
  for (const name of names) await expect(page.getByRole('radio', { name })).toBeVisible();
  await expect(byId(page, 'edit-child')).toContainText(names);
  await byId(page, 'edit-child').last().tap();
  await button(page, 'Supprimer ce profil').tap();
  await expect(page.getByRole('dialog')).toContainText('Léa (CP)');
});

test('the privacy page says how long the server keeps each thing', async ({ page }) => {
  await launch(page, { path: '/parent/privacy' });
  await enterCode(page);
  const periods = text(page, /un duel au bout de 30 jours.*après 365 jours sans utilisation/);
  await periods.scrollIntoViewIfNeeded();
  await expect(periods).toBeVisible();
  await look(page, 'privacy');
});
