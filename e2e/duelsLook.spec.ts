import { expect, test } from '@playwright/test';
import { accepted, PASSWORD, parentWith, pupilWith } from '@/server/testing/client';
import {
  anEmail,
  challengeFrom,
  classesToDuels,
  classWith,
  fillAccount,
  join,
  pickerToClasses,
  send,
} from './duelsSupport';
import { doubleText, expectAccessible, expectLargeTargets, expectNothingClipped } from './layout';
import { button, byId, child, launch, text } from './support';

const CLASSMATES = [
  {
    nickname: 'Maximilien-Alexandre',
    avatarEquipped: {
      skin: 'cocoa',
      hair: 'curly',
      hairColor: 'black',
      hat: 'wizard',
      backdrop: 'night',
    },
  },
  {
    nickname: 'Inès',
    avatarEquipped: { skin: 'amber', hair: 'bun', pet: 'cat', backdrop: 'sunset' },
  },
  {
    nickname: 'Tom',
    avatarEquipped: { hairColor: 'ginger', face: 'glasses', outfit: 'sailor', backdrop: 'sky' },
  },
  'Zoé',
  'Noam',
];

for (const [colorScheme, language] of [
  ['light', 'fr'],
  ['dark', 'en'],
]) {
  test.describe(`classes and duels on a small phone, ${colorScheme}`, () => {
    test.use({ viewport: { width: 360, height: 640 }, colorScheme });

    async function look(page, screen) {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      await expectNothingClipped(page);
      await expectLargeTargets(page);
      await expectAccessible(page);
    }

    test('nothing is clipped, small or inaccessible', async ({ page, context }) => {
      const {
        code,
        rivals: [max, ines, tom, zoe],
      } = await classWith(...CLASSMATES);
      const email = anEmail();
      await launch(page, {
        children: [child(), child({ n: 2, nickname: 'Noé', grade: 'CP', crown: 'king' })],
        path: '/',
        language,
      });
      await pickerToClasses(page);
      await look(page, '1-sign-up');
      await fillAccount(page, email);
      await join(page, code);
      await look(page, '2-children');
      await button(page, /Créer un code|Create a code/).tap();
      await expect(byId(page, 'class-code')).toBeVisible();
      await button(page, /Supprimer mon compte|Delete my account/).scrollIntoViewIfNeeded();
      await look(page, '3-new-class');

      const lea = pupilWith(
        parentWith(
          send,
          await accepted(send('POST', '/auth/login', { body: { email, password: PASSWORD } })),
        ),
        code,
        child().id,
      );
      await challengeFrom(zoe, child(), 'CM2');
      await accepted(lea.score(await challengeFrom(tom, child()), 5));
      for (const [rival, score] of [
        [max, 8],
        [ines, 3],
      ]) {
        const duel = await challengeFrom(rival, child());
        await Promise.all([accepted(rival.score(duel, score)), accepted(lea.score(duel, 6))]);
      }
      await challengeFrom(max, child());
      await classesToDuels(page);
      await expect(byId(page, 'duel')).toHaveCount(4);
      await look(page, '4-duels');
      await button(page, /Voir tous|See all/).tap();
      await byId(page, 'duel').last().scrollIntoViewIfNeeded();
      await look(page, '5-all-duels');
      await byId(page, 'classmate').last().scrollIntoViewIfNeeded();
      await look(page, '6-classmates');
      await doubleText(page, '[data-testid=duel], [data-testid=classmate]');
      await look(page, '7-large-text');
      await context.setOffline(true);
      await expect(text(page, /Pas de connexion|No connection/)).toBeVisible();
      await look(page, '8-offline');
    });
  });
}
