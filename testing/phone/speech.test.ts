import {
  chooseRight,
  device,
  launchToHome,
  leaveApp,
  onAndroid,
  OS,
  press,
  recreateActivity,
  screen,
  startTimedRound,
  stored,
  child,
  t,
  tap,
} from './driver';

const voice = (identifier, language, quality = 'Default') => ({
  identifier,
  name: identifier,
  language,
  quality,
});

/** Each system's French voices, worst first, named as it names them. */
const WORST_FIRST = {
  ios: [
    voice('com.apple.eloquence.fr-FR.Grandma', 'fr-FR'),
    voice('com.apple.voice.compact.fr-CA.Amelie', 'fr-CA'),
    voice('com.apple.voice.super-compact.fr-FR.Thomas', 'fr-FR'),
    voice('com.apple.voice.compact.fr-FR.Thomas', 'fr-FR'),
    voice('com.apple.voice.enhanced.fr-FR.Aurelie', 'fr-FR', 'Enhanced'),
    voice('com.apple.voice.premium.fr-FR.Audrey', 'fr-FR'),
  ],
  android: [
    voice('fr-fr-x-frb-network', 'fr-FR', 'Enhanced'),
    voice('fr-ca-x-caa-local', 'fr-CA', 'Enhanced'),
    voice('fr-fr-x-fra-local', 'fr-FR'),
    voice('fr-fr-x-frb-local', 'fr-FR', 'Enhanced'),
    voice('fr-FR-language', 'fr-FR', 'Enhanced'),
  ],
}[OS];
const ENGLISH = voice('english', 'en-GB', 'Enhanced');

const spoken = () => device.heard.filter((entry) => entry !== 'stop');

async function listenToAQuestion() {
  await startTimedRound();
  await press(t('common.listen'));
}

test('of any voices, in any order, the best French one is chosen', async () => {
  const { findFrenchVoice } = jest.requireActual('@/lib/speech');
  for (const [rank, best] of WORST_FIRST.entries()) {
    const installed = [ENGLISH, ...WORST_FIRST.slice(0, rank + 1)];
    for (const listed of [installed, [...installed].reverse()]) {
      device.voices = listed;
      expect(await findFrenchVoice()).toBe(best.identifier);
    }
  }
});

test('a question is read by that voice, until the app leaves the screen', async () => {
  device.voices = WORST_FIRST;
  await launchToHome();
  await listenToAQuestion();
  expect(device.heard.at(-1).voice).toBe(WORST_FIRST.at(-1).identifier);
  await leaveApp();
  expect(device.heard.at(-1)).toBe('stop');
});

test('with no French voice there is no speaker button', async () => {
  device.voices = [ENGLISH];
  await launchToHome();
  await startTimedRound();
  expect(screen().queryByRole('button', { name: t('common.listen') })).toBeNull();
});

onAndroid('speech works after the activity is recreated, and the last answer is kept', async () => {
  device.voices = WORST_FIRST;
  await launchToHome();
  await startTimedRound();
  await chooseRight();
  await recreateActivity();
  expect(stored(`royaume.child.${child().id}`).learner.answered).toBe(1);
  device.heard = [];
  await tap('profile');
  await listenToAQuestion();
  expect(spoken()).not.toEqual([]);
});

onAndroid(
  'a recreated activity does not restart the app over progress that is not saved',
  async () => {
    await launchToHome();
    await startTimedRound();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    device.diskIsFull = true;
    await chooseRight();
    await recreateActivity();
    device.diskIsFull = false;
    await leaveApp();
    expect(stored(`royaume.child.${child().id}`).learner.answered).toBe(1);
  },
);
