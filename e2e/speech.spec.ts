import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { mistakesOf } from '@/content/checks/mistakes';
import { shownText } from '@/content/pipeline/exported';
import { mark } from '@/domain/questions/marking';
import { spokenAnswer, spokenCard, spokenQuestion } from '@/domain/questions/reading';
import {
  answer,
  banks,
  button,
  byId,
  child,
  labelled,
  launch,
  openParent,
  openQuestion,
  questionOn,
  readCard,
  text,
  typeOnKeys,
} from './support';
import { FRENCH, heard, installVoices, saying, spoken } from './voice';

const SEPTEMBER = '2026-09-08T10:00:00+02:00';
const dictation = banks.CE2.questions.find((question) => question.dictation);
const listen = (scope) => scope.getByRole('button', { name: 'Écouter', exact: true }).tap();

test('in CP the question is read unasked, by the on-device voice, and can be heard again', async ({
  page,
}) => {
  await installVoices(page);
  const question = banks.CP.questions.find(
    ({ type, readsChoices }) => type === 'findError' && !readsChoices,
  );
  await openQuestion(page, question);
  await listen(page);
  const said = { text: spokenQuestion(question), voice: 'device' };
  await expect.poll(() => spoken(page)).toEqual([said, said]);
});

test('a spoken choice lights up as it is said, and can be heard by itself', async ({ page }) => {
  await installVoices(page);
  const question = banks.CP.questions.find(
    ({ type, pictureNames }) => type === 'mcq' && pictureNames,
  );
  const name = question.pictureNames[question.answer];
  await openQuestion(page, question);
  const tile = labelled(page, 'choice', question.answer);
  const idle = await tile.evaluate((element) => getComputedStyle(element).borderColor);

  await expect.poll(() => saying(page)).toBe(spokenQuestion(question));
  await page.evaluate(
    (line) => window.utterances.findLast((said) => said.text === line).onstart({}),
    `${name}.`,
  );
  await expect(tile).not.toHaveCSS('border-color', idle);
  await button(page, `Entendre : ${name}`).tap();
  await expect.poll(() => saying(page)).toBe(name);
});

test('the speaker reads the sentence, then the card, and stops when the screen changes', async ({
  page,
}) => {
  await installVoices(page);
  await openQuestion(page, banks.CE2.questionById.get('0x88p'), {
    profile: { nickname: 'Zéphyrine' },
  });
  await listen(page);
  await answer(page, false);
  await listen(byId(page, 'explanation-card'));
  await expect
    .poll(async () => (await spoken(page)).map((entry) => entry.text))
    .toEqual(['Choisis le bon mot. Léa a un vélo.', expect.stringContaining('Léa avait')]);
  await byId(page, 'lesson-link').tap();
  await expect.poll(async () => (await heard(page)).at(-1)).toBe('stop');
  expect(JSON.stringify(await heard(page))).not.toContain('Zéphyrine');
});

test('with easy reading, the card is read unasked', async ({ page }) => {
  await installVoices(page);
  await openQuestion(page, banks.CE2.questionById.get('0x88p'), { profile: { easyReading: true } });
  await answer(page, false);
  await expect.poll(() => saying(page)).toContain('Léa avait');
});

test('a word to write is said unasked, and shown for a moment to a child who cannot listen', async ({
  page,
}) => {
  await installVoices(page);
  await openQuestion(page, dictation);
  await expect.poll(() => saying(page)).toContain(dictation.glimpse);
  await expect(byId(page, 'glimpse')).toHaveCount(0);
  await button(page, 'Je ne peux pas écouter').tap();
  await expect(byId(page, 'glimpse')).toHaveText(dictation.glimpse);
  await typeOnKeys(page, 'a');
  await expect(byId(page, 'glimpse')).toHaveCount(0);
});

test('with no French voice, a heard word is shown then hidden, play goes on, and the parent is told', async ({
  page,
}) => {
  await installVoices(page, [FRENCH[0]]);
  await openQuestion(
    page,
    banks.CP.questions.find((question) => question.dictation),
  );
  await expect(byId(page, 'glimpse')).toBeVisible();
  await expect(byId(page, 'glimpse')).toHaveCount(0);
  await answer(page, false);
  await expect(byId(page, 'explanation')).toBeVisible();
  await expect(button(page, 'Écouter')).toHaveCount(0);
  expect(await spoken(page)).toEqual([]);
  await openParent(page);
  await expect(text(page, 'Pour en installer une')).toBeVisible();
});

test('in CP each game on Home says its name and aim', async ({ page }) => {
  await installVoices(page);
  await launch(page, { children: [child({ grade: 'CP' })] });
  await expect(button(page, /^Entendre/)).toHaveCount(8);
  await button(page, /^Entendre.*Tri des mots/).tap();
  await expect.poll(() => saying(page)).toBe('Tri des mots. Range chaque mot dans sa boîte.');
});

for (const mode of ['daily', 'road', 'timed', 'puzzle', 'sort', 'hunt', 'quiz']) {
  test(`a new CP child in September is carried through ${mode} by the voice`, async ({ page }) => {
    await installVoices(page);
    const newcomer = child({ grade: 'CP', createdAt: new Date(SEPTEMBER).toISOString() });
    await launch(page, { now: SEPTEMBER, children: [newcomer], path: `/play/${mode}?stage=1` });
    await expect.poll(() => saying(page)).toMatch(/\p{L}/u);
    await byId(page, 'start').tap();

    const transcript = [];
    while (!(await byId(page, 'results').isVisible())) {
      const question = await questionOn(page);
      const right = transcript.length !== 1;
      expect(question.period).toBe(1);
      await expect.poll(() => saying(page)).toBe(spokenQuestion(question));
      const { id, type, choices, letterTiles } = question;
      transcript.push({
        id,
        type,
        heard: await saying(page),
        shown: shownText(question),
        tiles: choices ?? letterTiles,
      });

      await answer(page, right);
      const after = right
        ? spokenAnswer(question)
        : spokenCard(question, mark(question, mistakesOf(question)[0]));
      if (after)
        await expect
          .poll(async () => (await spoken(page)).map((entry) => entry.text))
          .toContain(after);
      if (!right) await readCard(page).then(() => byId(page, 'continue').tap());
      await expect(page.getByTestId(`question-${id}`)).toHaveCount(0);
      if (mode === 'timed' && transcript.length === 8) {
        await page.clock.fastForward(60_000);
        await expect(byId(page, 'results')).toBeVisible();
      }
    }

    await expect.poll(() => saying(page)).toMatch(/bonnes réponses sur .* corriger tes erreurs/);
    writeFileSync(test.info().outputPath('transcript.json'), JSON.stringify(transcript, null, 2));
  });
}
