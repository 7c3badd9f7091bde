import { expect, test } from '@playwright/test';
import { expectAccessible, expectLargeTargets, expectNothingClipped } from './layout';
import {
  answer,
  banks,
  button,
  byId,
  child,
  enter,
  enterCode,
  launch,
  openParent,
  openQuestion,
  parisDate,
  playRound,
  text,
} from './support';
import { mistakesOf } from '@/content/checks/mistakes';

const LOOKS = [
  {
    name: 'small-light-fr',
    viewport: { width: 360, height: 640 },
    colorScheme: 'light',
    language: 'fr',
    grade: 'CP',
  },
  {
    name: 'large-dark-en',
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    language: 'en',
    grade: 'CM1',
  },
];

const mastery = (score) => ({
  score,
  attempts: 6,
  lastSeen: new Date().toISOString(),
  run: 0,
  askedAt: 1,
});

function seasoned(grade) {
  const ago = (days) => parisDate(Date.now() - days * 86_400_000);
  return {
    grade,
    coins: 185,
    xp: 480,
    stars: 31,
    streak: 3,
    lastChallengeDate: ago(1),
    roadStars: [3, 2, 1, 3, 2, 1],
    days: Object.fromEntries(
      [0, 1, 2, 3, 5, 9].map((days) => [
        ago(days),
        { counted: 0, rounds: 2 + (days % 3), ms: (5 + days) * 60_000 },
      ]),
    ),
    learner: {
      answered: 90,
      mastery: Object.fromEntries(
        banks[grade].notions
          .filter((_, i) => i % 2)
          .map(({ id }, i) => [id, mastery(i % 5 ? 0.85 : 0.3)]),
      ),
    },
  };
}

for (const { name, viewport, colorScheme, language, grade } of LOOKS) {
  test.describe(`every screen, ${name}`, () => {
    test.use({ viewport, colorScheme });

    /** Checks the screen, and keeps its picture among the test's results. */
    async function look(page, screen) {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(500);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      await expectNothingClipped(page);
      await expectLargeTargets(page);
      await expectAccessible(page);
    }

    test('first launch', async ({ page }) => {
      await page.goto('/');
      if (language === 'en') await button(page, 'English').tap();
      await look(page, 'setup-code');
      await enterCode(page);
      await enterCode(page);
      await expect(byId(page, 'recovery-key')).toBeVisible();
      await look(page, 'setup-key');
      await button(page, /noté|noted/).tap();
      await page.getByRole('radio', { name: grade }).tap();
      await button(page, /parti|go/).tap();
      await look(page, 'setup-child');
    });

    test('the child’s screens', async ({ page }) => {
      const sibling = child({
        n: 2,
        nickname: 'Maximilien-Alexandre',
        crown: 'king',
        equipped: {
          skin: 'cocoa',
          hair: 'curly',
          hairColor: 'black',
          hat: 'wizard',
          pet: 'owl',
          backdrop: 'night',
          outfit: 'hero',
          face: 'glasses',
        },
      });
      await launch(page, {
        children: [child(seasoned(grade)), sibling],
        path: '/',
        language,
        age: 9,
      });
      await look(page, 'picker');
      await byId(page, 'profile').first().tap();
      await look(page, 'home');
      for (const path of [
        'lessons',
        `lesson/${banks[grade].notions[11].id}`,
        'road',
        'play/timed',
        'play/road?stage=50',
        'classmates',
        'avatar',
      ]) {
        await page.goto(`/${path}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await look(page, path.replace(/\W/g, '-'));
      }
      await page.getByRole('radio', { name: /Chapeaux|Hats/ }).tap();
      await byId(page, 'item-pirate').tap();
      await look(page, 'avatar-buy');
    });

    for (const type of ['mcq', 'order', 'findError', 'sort', 'type']) {
      test(`a ${type} question and its card`, async ({ page }) => {
        const question = banks[grade].questions.filter(
          (candidate) => candidate.type === type && candidate.difficulty === 4,
        )[33];
        await openQuestion(page, question, { language, done: 3 });
        await look(page, `${type}-asked`);
        if (type === 'order' || type === 'sort' || type === 'type') {
          await enter(page, question, mistakesOf(question)[0]);
          await look(page, `${type}-filled`);
          await byId(page, 'submit').tap();
        } else await answer(page, false);
        await expect(byId(page, 'explanation-card')).toBeInViewport({ ratio: 0.99 });
        await look(page, `${type}-card`);
      });
    }

    test('Results and the ad', async ({ page }) => {
      await launch(page, { children: [child(seasoned(grade))], language, age: 9 });
      await byId(page, 'mode-quiz').tap();
      await playRound(page, (index) => index % 5 !== 1);
      await look(page, 'results');
      await byId(page, 'mistake').first().scrollIntoViewIfNeeded();
      await look(page, 'results-mistakes');
      await byId(page, 'leave').tap();
      await expect(button(page, /Fermer|Close/)).toBeVisible();
      await look(page, 'ad');
    });

    test('the parent’s screens', async ({ page }) => {
      await launch(page, {
        children: [child(seasoned(grade)), child({ n: 2, nickname: 'Noé' })],
        path: '/parent',
        language,
        age: 2,
      });
      await expect(byId(page, 'gate')).toBeVisible();
      await look(page, 'gate');
      await enterCode(page);
      await look(page, 'report');
      await byId(page, 'weak-notion').first().scrollIntoViewIfNeeded();
      await look(page, 'report-mastery');
      await text(page, 'English').scrollIntoViewIfNeeded();
      await look(page, 'report-settings');
      for (const path of [
        `child/${child().id}`,
        'privacy',
        'code',
        'key',
        'classes',
        'ads',
        'plans',
      ]) {
        await openParent(page, `/parent/${path}`);
        await look(page, `parent-${path.split('/')[0]}`);
      }
      await byId(page, 'plan-yearly').tap();
      await look(page, 'parent-confirm');
    });
  });
}
