import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { seededRandom } from '@/domain/common/random';
import { MEMBERS_PER_ACCOUNT } from '@/domain/duels/classCode';
import { pickDuelQuestions } from '@/domain/duels/duelQuestions';
import { accepted, aCard, enrol, PASSWORD, signUp } from '@/server/testing/client';
import { banks, button, byId, child, enterCode, launch, parisDate, text } from './support';

// A browser keeps the token in memory, so these helpers move through the app by taps and never by address.

export const anEmail = () => `${randomUUID()}@example.org`;

/** Calls the real server as another family's phone would. */
export async function send(method, url, { token, body } = {}) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(test.info().project.use.baseURL + url, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

/** A class whose members belong to other accounts. Each is a nickname, or changes to a card. */
export async function classWith(...cards) {
  const teacher = await signUp(send);
  const code = await teacher.newClass();
  const rivals = [];
  for (const [i, card] of cards.entries()) {
    const parent = i < MEMBERS_PER_ACCOUNT ? teacher : await signUp(send);
    rivals.push(
      await enrol(parent, code, aCard(typeof card === 'string' ? { nickname: card } : card)),
    );
  }
  return { code, teacher, rivals, members: () => accepted(teacher.members(code)) };
}

export const challengeFrom = (rival, { id }, grade = 'CE2') =>
  accepted(
    rival.challenge(
      { memberId: id },
      { questionIds: pickDuelQuestions(banks[grade], parisDate(), seededRandom('challenge')) },
    ),
  );

export const back = (page) => button(page, /^(Retour|Back)$/).tap();

async function pickerToParent(page) {
  await button(page, 'Parents').tap();
  await enterCode(page);
}

export async function pickerToClasses(page) {
  await pickerToParent(page);
  await button(page, /Classe et duels|Class and duels/).tap();
}

export async function fillAccount(page, email, password = PASSWORD) {
  await page.getByLabel(/^(Adresse e-mail|Email)$/).fill(email);
  await page.getByLabel(/^(Mot de passe|Password)$/).fill(password);
  await button(page, /Créer mon compte|Me connecter|Sign up|Sign in/).tap();
}

export async function typeClassCode(page, code) {
  await page
    .getByLabel(/Code de la classe|Class code/)
    .first()
    .fill(code);
  await button(page, /Rejoindre la classe|Join the class/)
    .first()
    .tap();
}

export async function join(page, code) {
  await typeClassCode(page, code);
  await expect(text(page, /dans la classe|in class/)).toBeVisible();
}

async function classesToPicker(page) {
  await back(page);
  await expect(byId(page, 'parent-home')).toBeVisible();
  await back(page);
}

export async function classesToHome(page) {
  await classesToPicker(page);
  await byId(page, 'profile').first().tap();
}

export async function duelsToPicker(page) {
  await back(page);
  await page.getByLabel(/^(Profils|Profiles)$/).tap();
}

export async function reopenDuels(page) {
  await back(page);
  await byId(page, 'mode-duel').tap();
}

/** Signs up and joins `code`, ending on the parent's class screen. Gives the account's email. */
export async function enrolDevice(page, code, { children = [child()], ...options } = {}) {
  const email = anEmail();
  await launch(page, { children, path: '/', ...options });
  await pickerToClasses(page);
  await fillAccount(page, email);
  await join(page, code);
  return email;
}

export async function classesToDuels(page) {
  await classesToHome(page);
  await byId(page, 'mode-duel').tap();
}
