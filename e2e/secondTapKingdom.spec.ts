import { expect } from '@playwright/test';
import { challengeFrom, classesToHome, classWith, enrolDevice } from './duelsSupport';
import { atEachGap, test } from './secondTapSupport';
import { button, byId, child, launch, storedChild } from './support';

const tab = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

async function expectRoundUntouched(page) {
  await expect(byId(page, 'round')).toBeVisible();
  await expect(byId(page, /^(flash-.*|placed)$/)).toHaveCount(0);
}

/** A round with no answer closes without a question. */
const quitRound = (page) => button(page, 'Quitter la partie').tap();

atEachGap(() => {
  test('the picker and Home open one screen each', async ({ page, finger }) => {
    await launch(page, { path: '/', children: [child(), child({ n: 2, nickname: 'Noé' })] });
    await finger.doubleTap(byId(page, 'profile').first());
    await expect(byId(page, 'home')).toContainText('Léa');
    for (const mode of ['daily', 'puzzle', 'sort', 'hunt', 'quiz']) {
      await finger.doubleTap(byId(page, `mode-${mode}`));
      await expectRoundUntouched(page);
      await quitRound(page);
    }
    await finger.doubleTap(tab(page, 'Profils'));
    await expect(byId(page, 'profile')).toHaveCount(2);
    expect((await storedChild(page)).learner.answered).toBe(0);
  });

  test('a lesson is opened, closed and practised', async ({ page, finger }) => {
    await launch(page);
    await finger.doubleTap(tab(page, 'Leçons'));
    await finger.doubleTap(byId(page, /^notion-/).first());
    await finger.doubleTap(button(page, 'J’ai compris'));
    await expect(byId(page, 'lesson')).toHaveCount(0);
    await finger.doubleTap(byId(page, /^notion-/).last());
    await finger.doubleTap(button(page, 'M’entraîner'));
    await expectRoundUntouched(page);
  });

  test('the road opens one stage', async ({ page, finger }) => {
    await launch(page, { children: [child({ roadStars: [3, 2, 1, 3] })] });
    await finger.doubleTap(byId(page, 'mode-road'));
    await finger.doubleTap(byId(page, 'stage-5'));
    await finger.doubleTap(byId(page, 'start'));
    await expectRoundUntouched(page);
  });

  test('a paid hat is not bought, and « Acheter » does not take it off', async ({
    page,
    finger,
  }) => {
    const buy = button(page, /^Acheter/);
    await launch(page, { children: [child({ coins: 500 })] });
    await finger.doubleTap(tab(page, 'Avatar'));
    await finger.doubleTap(page.getByRole('radio', { name: 'Chapeaux' }));
    await byId(page, 'item-cap').tap();
    const buyBox = await buy.boundingBox();
    await finger.doubleTap(button(page, 'Retour'));

    await finger.doubleTap(byId(page, 'item-cap'), { over: buyBox });
    await expect(buy).toBeVisible();
    expect((await storedChild(page)).coins).toBe(500);

    await finger.doubleTap(buy, { over: await byId(page, 'item-noHat').boundingBox() });
    await expect
      .poll(() => storedChild(page))
      .toMatchObject({ coins: 460, equipped: { hat: 'cap' } });
  });

  test('a challenge is sent, and another taken up, with no answer given', async ({
    page,
    finger,
  }) => {
    const { code, rivals } = await classWith('Tom', 'Zoé');
    await enrolDevice(page, code);
    await challengeFrom(rivals[0], child());
    await classesToHome(page);
    await finger.doubleTap(byId(page, 'mode-duel'));
    for (const name of ['Jouer contre Tom', 'Défier Zoé']) {
      await finger.doubleTap(button(page, name));
      await expectRoundUntouched(page);
      await quitRound(page);
    }
    await expect(byId(page, 'duel')).toHaveCount(2);
  });
});
