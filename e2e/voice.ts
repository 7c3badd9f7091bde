export const voice = (voiceURI, lang, localService) => ({
  voiceURI,
  name: voiceURI,
  lang,
  localService,
});

export const FRENCH = [
  voice('english', 'en-GB', true),
  voice('remote', 'fr-FR', false),
  voice('device', 'fr-FR', true),
];

/** Replaces the browser's speech with one that has these voices, and records what it is asked. */
export const installVoices = (page, voices = FRENCH) =>
  page.addInitScript((list) => {
    window.heard = [];
    window.utterances = [];
    window.SpeechSynthesisUtterance = class {};
    const speech = {
      getVoices: () => list,
      speak(utterance) {
        window.utterances.push(utterance);
        window.heard.push({ text: utterance.text, voice: utterance.voice?.voiceURI });
      },
      cancel: () => window.heard.push('stop'),
    };
    Object.defineProperty(window, 'speechSynthesis', { value: speech });
  }, voices);

export const heard = (page) => page.evaluate(() => window.heard);

export const spoken = async (page) => (await heard(page)).filter((entry) => entry !== 'stop');

/** What the voice is left saying: all that came after it was last stopped. */
export async function saying(page) {
  const entries = await heard(page);
  return entries
    .slice(entries.lastIndexOf('stop') + 1)
    .map(({ text }) => text)
    .join(' ');
}
