import { expect } from '@playwright/test';
import { PASSWORD } from '@/server/testing/client';
import { pauseClock } from './clock';
import { anEmail } from './duelsSupport';
import { NOW as OCTOBER, pupil } from './progress';
import { atEachGap, test } from './secondTapSupport';
import {
  button,
  byId,
  child,
  enterCode,
  launch,
  launchFresh,
  openParent,
  stored,
  storedChild,
  text,
} from './support';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const storedDevice = (page) => stored(page, 'royaume.device');

async function openParentHome(page, options = {}) {
  await launch(page, options);
  await openParent(page);
}

/** Stands in for a phone's keyboard, which takes the bottom of the page's visible part. */
const setKeyboardHeight = (page, height) =>
  page.evaluate((covered) => {
    const value = innerHeight - covered;
    Object.defineProperty(visualViewport, 'height', { value, configurable: true });
    visualViewport.dispatchEvent(new Event('resize'));
  }, height);

atEachGap(() => {
  test('first launch skips no step', async ({ page, finger }) => {
    await launchFresh(page);
    await finger.doubleTap(button(page, 'English'));
    await finger.doubleTap(button(page, 'Français'));
    await enterCode(page);
    await enterCode(page);
    await finger.doubleTap(button(page, 'J’ai noté la clé'));
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.getByLabel('Prénom ou surnom').fill('Zoé');
    await finger.doubleTap(radio(page, 'CE1'));
    await finger.doubleTap(radio(page, 'Reine des Mots'));
    await finger.doubleTap(button(page, 'C’est parti'));
    await expect(byId(page, 'home')).toContainText('Zoé');
  });

  test('the code’s last digit, tapped twice, does not skip the key', async ({ page, finger }) => {
    await launchFresh(page);
    await enterCode(page);
    await expect(text(page, 'Saisissez le code à nouveau')).toBeVisible();
    await pauseClock(page);
    await setKeyboardHeight(page, 300);
    await enterCode(page);
    await expect(byId(page, 'recovery-key')).toBeVisible();
    await setKeyboardHeight(page, 0);
    await finger.lateTap(button(page, 'J’ai noté la clé'));
    await expect(byId(page, 'recovery-key')).toBeVisible();
  });

  test('the gate and the parent’s pages open and close one at a time', async ({ page, finger }) => {
    await launch(page, { path: '/' });
    await finger.doubleTap(button(page, 'Parents'));
    await finger.doubleTap(button(page, 'Code oublié'));
    await finger.doubleTap(button(page, 'Retour'));
    await enterCode(page);
    for (const name of [
      'Publicités affichées',
      'Changer le code',
      'Confidentialité',
      'Ajouter un enfant',
    ]) {
      await finger.doubleTap(button(page, name));
      await finger.doubleTap(button(page, 'Retour'));
      await expect(byId(page, 'parent-home')).toBeVisible();
    }
    expect((await storedDevice(page)).language).toBe('fr');
    await finger.doubleTap(radio(page, 'English'));
    await expect(radio(page, 'English')).toBeChecked();
  });

  test('the recovery key is not replaced unseen', async ({ page, finger }) => {
    const renew = button(page, 'Renouveler la clé de secours');
    const noted = button(page, 'J’ai noté la clé');
    await openParentHome(page);
    const { recoveryKeyHash } = await storedDevice(page);
    await renew.tap();
    const notedBox = await noted.boundingBox();
    await button(page, 'Retour').tap();

    await finger.doubleTap(renew, { over: notedBox });
    await expect(byId(page, 'recovery-key')).toBeVisible();
    expect(await storedDevice(page)).toMatchObject({ recoveryKeyHash });
    await finger.doubleTap(noted);
    await expect(byId(page, 'parent-home')).toBeVisible();
    expect(await storedDevice(page)).not.toMatchObject({ recoveryKeyHash });
  });

  test('a child’s form and its prompts change one thing', async ({ page, finger }) => {
    await openParentHome(page);
    await finger.doubleTap(byId(page, 'edit-child'));
    await finger.doubleTap(page.getByLabel('Lecture facilitée'));
    await finger.doubleTap(button(page, 'Retour'));
    await finger.doubleTap(button(page, 'Continuer la saisie'));
    await finger.doubleTap(button(page, 'Supprimer ce profil'));
    await finger.doubleTap(button(page, 'Annuler'));
    await finger.doubleTap(button(page, 'Enregistrer'));
    await expect(byId(page, 'parent-home')).toBeVisible();
    const { grade, crown } = child();
    expect(await storedChild(page)).toMatchObject({ grade, crown, easyReading: true });
  });

  test('the report puts one notion aside, and starts one round', async ({ page, finger }) => {
    await openParentHome(page, {
      now: OCTOBER,
      children: [pupil({ 'ce2.homophones.a-a': 'WWW' })],
    });
    await finger.doubleTap(button(page, 'Pas encore vu en classe'));
    await expect(button(page, 'Pas encore vu en classe')).toHaveCount(0);
    await finger.doubleTap(button(page, 'Lancer un entraînement').last());
    await expect(byId(page, 'round')).toBeVisible();
    expect((await storedChild(page)).learner.answered).toBe(3);
  });

  test('one plan is bought, once', async ({ page, finger }) => {
    await openParentHome(page, { age: 30 });
    await finger.doubleTap(byId(page, 'plan-status'));
    await finger.doubleTap(button(page, 'Restaurer mes achats'));
    await finger.doubleTap(button(page, 'Annuler'));
    await finger.doubleTap(byId(page, 'plan-monthly'));
    await enterCode(page);
    expect((await storedDevice(page)).entitlement.plan).toBe('none');
    await finger.doubleTap(byId(page, 'buy'));
    await expect(byId(page, 'current-plan')).toContainText('6 février 2027');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('one class is created, joined and closed', async ({ page, finger }) => {
    await openParentHome(page);
    await finger.doubleTap(button(page, 'Classe et duels'));
    await page.getByLabel('Adresse e-mail').fill(anEmail());
    await page.getByLabel('Mot de passe', { exact: true }).fill(PASSWORD);
    await finger.doubleTap(button(page, 'Créer mon compte'));
    await finger.doubleTap(button(page, 'Créer un code'));
    await page.getByLabel('Code de la classe').fill(await byId(page, 'class-code').innerText());
    await finger.doubleTap(button(page, 'Rejoindre la classe'));
    await expect(button(page, 'Quitter la classe')).toBeVisible();
    await finger.doubleTap(button(page, 'Fermer les inscriptions'));
    await expect(button(page, 'Rouvrir les inscriptions')).toBeVisible();
    for (const name of ['Quitter la classe', 'Supprimer la classe', 'Supprimer mon compte']) {
      await finger.doubleTap(button(page, name));
      await finger.doubleTap(button(page, 'Annuler'));
    }
    await expect(byId(page, 'own-class')).toHaveCount(1);
    await finger.doubleTap(button(page, 'Me déconnecter'));
    await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
  });
});
