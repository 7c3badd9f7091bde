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
import { doubleText } from './layout';
import { look, lookAt } from './look';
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
      await look('1-sign-up', text(page, /^(Adresse e-mail|Email)$/));
      await fillAccount(page, email);
      await join(page, code);
      await lookAt('2-children', text(page, /dans la classe|in class/));
      await button(page, /Créer un code|Create a code/).tap();
      await expect(byId(page, 'class-code')).toBeVisible();
      await lookAt('3-new-class', button(page, /Supprimer mon compte|Delete my account/));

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
      await look('4-duels', byId(page, 'duel').first());
      await button(page, /Voir tous|See all/).tap();
      await lookAt('5-all-duels', byId(page, 'duel').last());
      await lookAt('6-classmates', byId(page, 'classmate').last());
      await doubleText(page, '[data-testid=duel], [data-testid=classmate]');
      await lookAt('7-large-text', byId(page, 'classmate').first());
      await context.setOffline(true);
      await look('8-offline', text(page, /Pas de connexion|No connection/));
    });
  });
}
