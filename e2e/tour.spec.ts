import { expect, test } from '@playwright/test';
import { mistakesOf } from '@/content/checks/mistakes';
import { bossOf } from '@/domain/rewards/road';
import { TRANSLATORS } from '@/lib/wording';
import { QUESTION_TYPES } from '@/types/content';
import { look, lookAt } from './look';
import {
  answer,
  answerAndGoOn,
  banks,
  button,
  byId,
  child,
  enter,
  enterCode,
  launch,
  launchFresh,
  openParent,
  openQuestion,
  parisDate,
  playRound,
  text,
  USUAL_NOW,
} from './support';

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
  lastSeen: new Date(USUAL_NOW).toISOString(),
  run: 0,
  askedAt: 1,
});

function seasoned(grade) {
  const ago = (days) => parisDate(Date.parse(USUAL_NOW) - days * 86_400_000);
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

const SIBLING = child({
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

for (const { name, viewport, colorScheme, language, grade } of LOOKS) {
  const t = TRANSLATORS[language];
  const heading = (page, words) => page.getByRole('heading', { name: words });
  const { notions, questions } = banks[grade];

  test.describe(`every screen, ${name}`, () => {
    test.use({ viewport, colorScheme });

    test('first launch', async ({ page }) => {
      await launchFresh(page);
      if (language === 'en') await button(page, 'English').tap();
      await look('setup-code', text(page, t('setup.codeTitle')));
      await enterCode(page);
      await look('setup-confirm', text(page, t('setup.confirmTitle')));
      await enterCode(page);
      await look('setup-key', byId(page, 'recovery-key'));
      await button(page, t('setup.keyNoted')).tap();
      await page.getByRole('radio', { name: grade }).tap();
      await button(page, t('setup.start')).tap();
      await look('setup-child', text(page, t('setup.blank')));
    });

    test('the child’s screens', async ({ page }) => {
      await launch(page, {
        children: [child(seasoned(grade)), SIBLING],
        path: '/',
        language,
        age: 9,
      });
      await look('picker', byId(page, 'profile').last());
      await byId(page, 'profile').first().tap();
      await look('home', byId(page, 'mode-daily'));

      const lesson = notions[11];
      for (const [path, content] of Object.entries({
        lessons: byId(page, /^notion-/).first(),
        [`lesson/${lesson.id}`]: byId(page, 'worked-example'),
        road: byId(page, 'stage-7'),
        'play/timed': heading(page, t('home.modes.timed.name')),
        'play/road?stage=5': heading(page, bossOf(5).name),
        'play/road?stage=50': heading(page, t('play.stageLocked')),
        [`play/practice?notion=${lesson.id}`]: heading(page, t('home.modes.practice.name')),
        classmates: byId(page, 'duels').getByRole('heading').last(),
        nowhere: button(page, t('common.backHome')),
        avatar: byId(page, /^item-/).first(),
      })) {
        await page.goto(`/${path}`);
        await look(path.replace(/\W/g, '-'), content);
      }
      await page.getByRole('radio', { name: t('explore.slots.hat') }).tap();
      await byId(page, 'item-pirate').tap();
      await look('avatar-buy', button(page, /^(Acheter|Buy)/));
    });

    test('the daily limit, and a lesson’s tables', async ({ page }) => {
      const days = { [parisDate()]: { counted: 10, rounds: 10, ms: 1_500_000 } };
      await launch(page, { children: [child({ grade: 'CM1', days })], language, age: 9 });
      await lookAt('home-limit', byId(page, 'limit'));
      await page.goto('/play/quiz');
      await look('play-limit', heading(page, t('home.limitTitle')));
      await page.goto(`/lesson/${banks.CM1.notions.find(({ tables }) => tables?.length).id}`);
      await lookAt('lesson-tables', byId(page, 'conjugation').first());
    });

    for (const type of QUESTION_TYPES) {
      test(`a ${type} question and its card`, async ({ page }) => {
        const hard = questions.filter((other) => other.type === type && other.difficulty === 4);
        const question = hard[Math.floor(hard.length / 2)];
        await openQuestion(page, question, { language, done: 3 });
        await look(`${type}-asked`, byId(page, 'prompt'));
        if (type === 'order' || type === 'sort' || type === 'type') {
          await enter(page, question, mistakesOf(question)[0]);
          await look(`${type}-filled`, byId(page, 'submit'));
          await byId(page, 'submit').tap();
        } else await answer(page, false);
        await expect(byId(page, 'explanation-card')).toBeInViewport({ ratio: 0.99 });
        await look(`${type}-card`, byId(page, 'solution').first());
      });
    }

    test('a new notion, and the quit dialog', async ({ page }) => {
      const notion = notions.find(({ period }) => period === 2);
      await launch(page, {
        children: [child({ grade, createdAt: '2026-09-05T10:00:00.000Z' })],
        path: `/play/practice?notion=${notion.id}`,
        language,
      });
      await byId(page, 'start').tap();
      await look('new-notion', byId(page, 'worked-example'));
      await byId(page, 'my-turn').tap();
      await answerAndGoOn(page, true);
      await button(page, t('play.quit')).tap();
      await look('quit', heading(page, t('play.quitTitle')));
    });

    test('Results, corrections and the ad', async ({ page }) => {
      await launch(page, { children: [child(seasoned(grade))], language, age: 9 });
      await byId(page, 'mode-quiz').tap();
      await playRound(page, (index) => index % 5 !== 1);
      await look('results', byId(page, 'score'));
      await lookAt('results-mistakes', byId(page, 'mistake').first());
      await byId(page, 'correct').tap();
      await look('correcting', byId(page, 'correcting').getByTestId('prompt'));
      await button(page, t('play.stopCorrecting')).tap();
      await byId(page, 'leave').tap();
      await look('ad', button(page, t('play.adClose')));

      await button(page, t('play.adClose')).tap();
      await expect(byId(page, 'home')).toBeVisible();
      await openParent(page, '/parent/ads');
      await look('parent-ads', byId(page, 'shown-ad'));
    });

    test('the parent’s screens', async ({ page }) => {
      await launch(page, {
        children: [child(seasoned(grade)), SIBLING],
        path: '/parent',
        language,
        age: 2,
      });
      await look('gate', text(page, t('parent.gateTitle')));
      await button(page, t('parent.forgot')).tap();
      await look('gate-recovery', text(page, t('parent.recoveryBody')));
      await button(page, t('common.back')).tap();
      await enterCode(page);
      await look('report', byId(page, 'plan-status'));
      await lookAt('report-activity', byId(page, 'total-minutes'));
      await lookAt('report-mastery', byId(page, 'subject-grammar'));
      await lookAt('report-weak', byId(page, 'weak-notion').first());
      await lookAt('report-settings', text(page, 'English'));

      for (const [path, content] of Object.entries({
        [`lesson/${notions[0].id}`]: byId(page, 'worked-example'),
        privacy: text(page, t('parent.privacyPoints.device')),
        code: text(page, t('setup.codeTitle')),
        key: byId(page, 'recovery-key'),
        classes: byId(page, 'classes').getByRole('heading').first(),
        [`child/${child().id}`]: text(page, t('setup.nickname')),
      })) {
        await openParent(page, `/parent/${path}`);
        await look(`parent-${path.split('/')[0]}`, content);
      }
      await button(page, t('parent.deleteChild')).tap();
      await look('parent-delete', heading(page, t('parent.deleteTitle', { name: 'Léa' })));

      await openParent(page, '/parent/plans');
      await look('parent-plans', byId(page, 'current-plan'));
      await lookAt('parent-prices', byId(page, 'plan-yearly'));
      await byId(page, 'plan-yearly').tap();
      await look('parent-confirm', text(page, t('plans.codeToBuy')));
      await enterCode(page);
      await look('parent-buy', byId(page, 'buy'));
    });
  });
}

test('a look refuses a screen whose content is in the page but not drawn', async ({ page }) => {
  await launch(page);
  await page.addStyleTag({ content: 'body { opacity: 0 }' });
  await expect(look('blank', byId(page, 'mode-daily'))).rejects.toThrow('is drawn');
});
