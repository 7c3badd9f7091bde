import { expect, test } from '@playwright/test';
import { answer, banks, button, byId, openQuestion } from './support';

/** Replaces the browser's speech with one that has these voices, and records what it is asked. */
const installVoices = (page, voices) =>
  page.addInitScript((list) => {
    window.heard = [];
    window.SpeechSynthesisUtterance = class {};
    const speech = {
      getVoices: () => list,
      speak: ({ text, voice }) => window.heard.push({ text, voice: voice?.voiceURI }),
      cancel: () => window.heard.push('stop'),
    };
    Object.defineProperty(window, 'speechSynthesis', { value: speech });
  }, voices);

const voice = (voiceURI, lang, localService) => ({ voiceURI, name: voiceURI, lang, localService });
const FRENCH = [
  voice('english', 'en-GB', true),
  voice('remote', 'fr-FR', false),
  voice('device', 'fr-FR', true),
];
const heard = (page) => page.evaluate(() => window.heard);
const spoken = async (page) => (await heard(page)).filter((entry) => entry !== 'stop');

test('in CP the instruction is read unasked, by the on-device voice, and the word to decode never is', async ({
  page,
}) => {
  await installVoices(page, FRENCH);
  const question = banks.CP.questions.find(
    ({ subject, type }) => subject === 'spelling' && type === 'findError',
  );
  await openQuestion(page, question);
  await button(page, 'Écouter').tap();
  const instruction = { text: question.prompt.replace(/\s/g, ' '), voice: 'device' };
  await expect.poll(() => spoken(page)).toEqual([instruction, instruction]);
});

test('the speaker reads the sentence without its answer, then the explanation, and stops when the screen changes', async ({
  page,
}) => {
  await installVoices(page, FRENCH);
  const question = banks.CE2.questions.find(({ text }) => text === 'Léa ___ un vélo.');
  await openQuestion(page, question, { profile: { nickname: 'Zéphyrine' } });
  await button(page, 'Écouter').tap();
  await answer(page, false);
  await byId(page, 'explanation-card').getByRole('button', { name: 'Écouter' }).tap();
  await expect
    .poll(async () => (await spoken(page)).map(({ text }) => text))
    .toEqual(['Choisis le bon mot. Léa … un vélo.', expect.stringContaining('Léa avait un vélo')]);
  await byId(page, 'lesson-link').tap();
  await expect.poll(async () => (await heard(page)).at(-1)).toBe('stop');
  expect(JSON.stringify(await heard(page))).not.toContain('Zéphyrine');
});

test('with no French voice the speaker is hidden, and play goes on', async ({ page }) => {
  await installVoices(page, [FRENCH[0]]);
  await openQuestion(page, banks.CP.questions[0]);
  await answer(page, false);
  await expect(byId(page, 'explanation')).toBeVisible();
  await expect(button(page, 'Écouter')).toHaveCount(0);
  expect(await spoken(page)).toEqual([]);
});
