import { expect, test } from '@playwright/test';
import { plainText } from '@/domain/questions/markup';
import { expectAccessible, expectLargeTargets, expectNothingClipped } from './layout';
import { notionsOfPeriod, NOW, pupil, throughPeriodOne } from './progress';
import {
  answer,
  banks,
  button,
  byId,
  childId,
  launch,
  openParent,
  questionOn,
  stored,
  text,
} from './support';

const notions = notionsOfPeriod(1);
const aOrA = banks.CE2.notionById.get('ce2.homophones.a-a');

async function openReport(page, ...children) {
  await launch(page, { now: NOW, children });
  await openParent(page);
}

test('with no right answer in too few, the report says so and not that nothing is weak', async ({
  page,
}) => {
  await openReport(page, pupil(throughPeriodOne('WW')));
  await expect(byId(page, 'advice')).toContainText('trop peu de réponses');
  await expect(byId(page, 'no-weak-point')).toContainText('Trop peu de réponses');
  await expect(text(page, /Rien n’est fragile|Aucune notion n’est fragile/)).toHaveCount(0);
});

test('a weak point shows its right answers and the last three mistakes as they were given', async ({
  page,
}) => {
  const child = pupil({ [aOrA.id]: 'WRWRWW', [notions[0].id]: 'RRRR R' });
  await openReport(page, child);
  await expect(byId(page, 'answers-given')).toHaveText('2 bonnes réponses sur 6');
  await expect(byId(page, 'past-mistake')).toHaveCount(3);
  for (const [i, { given }] of child.learner.mastery[aOrA.id].mistakes.toReversed().entries())
    await expect(byId(page, 'past-mistake').nth(i)).toContainText(
      `Sa réponse : ${[given].flat().join(' ')}`,
    );

  await expect(byId(page, 'state-counts')).toContainText(
    /En cours\s: 0.*À revoir\s: 1.*Acquis\s: 1/,
  );
  await button(page, /^Voir les \d+ notions/).tap();
  await expect(byId(page, /^notion-/)).toHaveCount(banks.CE2.notions.length);
  await expect(byId(page, `notion-${notions[0].id}`)).toContainText('Acquis');
});

test('the parent starts the practice round of the child whose report is shown, and the gate closes', async ({
  page,
}) => {
  await openReport(
    page,
    pupil({}, { grade: 'CP' }),
    pupil({ [aOrA.id]: 'WWW' }, { n: 2, nickname: 'Noé' }),
  );
  await page.getByRole('radio', { name: 'Noé' }).tap();
  await expect(byId(page, 'advice')).toContainText(
    new RegExp(`${plainText(aOrA.title)}.*entraînement`),
  );
  await button(page, 'Lancer un entraînement pour Noé').last().tap();
  expect((await questionOn(page)).notionId).toBe(aOrA.id);
  await answer(page, true);
  await expect
    .poll(async () => (await stored(page, `royaume.child.${childId(2)}`)).learner.answered)
    .toBe(4);
  await expect(page.getByTestId('parent-home')).toHaveCount(0);
  await page.goBack();
  await expect(byId(page, 'parent-home')).toHaveCount(0);
});

for (const [story, level, advice] of [
  ['WWWW', 'faciles', 'niveau précédent'],
  ['R'.repeat(20), 'difficiles', 'avancez la période'],
]) {
  test(`a week on the questions « les plus ${level} » is told, with what to change`, async ({
    page,
  }) => {
    await openReport(page, pupil({ [aOrA.id]: Array(7).fill(story).join(' ') }));
    await expect(byId(page, 'level-notice')).toContainText(new RegExp(`plus ${level}.*${advice}`));
    await button(page, 'Ouvrir son profil').tap();
    await expect(byId(page, 'period')).toBeVisible();
  });
}

for (const { viewport, colorScheme, language } of [
  { viewport: { width: 360, height: 640 }, colorScheme: 'light', language: 'fr' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'dark', language: 'en' },
]) {
  test.describe(`${viewport.width} points, ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('a full report and the open form are whole and accessible', async ({ page }) => {
      const answers = { ...throughPeriodOne('RWWW'), [aOrA.id]: Array(7).fill('WWWW').join(' ') };
      const child = pupil(answers, { nickname: 'Maximilien-Alexandre' });
      const lastYear = {
        ...pupil({}, { n: 2, grade: 'CP' }),
        learner: { ...child.learner, schooling: undefined },
      };
      const check = async () => {
        await expectNothingClipped(page);
        await expectLargeTargets(page);
        await expectAccessible(page);
      };
      await launch(page, { now: NOW, language, children: [child, lastYear] });
      await openParent(page);
      await button(page, /\d+ notions/).tap();
      await byId(page, `notion-${aOrA.id}`).tap();
      await expect(byId(page, 'next-grade')).toBeVisible();
      await expect(byId(page, 'weak-notion')).toHaveCount(5);
      await check();

      await openParent(page, `/parent/child/${child.id}`);
      await button(page, /période|period/).tap();
      await check();
    });
  });
}
