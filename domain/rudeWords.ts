import { stripAccents } from './text';

const RUDE = new Set(
  `abruti abrutie anus asshole baise baiser baiseur bastard batard batarde bite bitch bordel bougnoule branle branler branleur
  branleuse caca chatte chiasse chier chieur chieuse chiotte clito cock con conard conasse connard connarde connasse conne connerie
  couille couillon cretin cretine cul cunt debile dick encule enculee enculer enfoire enfoiree faggot fdp fion foutre fuck fucker
  garce gouine grognasse hitler merde merdeuse merdeux merdique nazi negre negresse negro nichon nigga nigger nique niquer ntm
  partouze pd pedale pede pedophile penis petasse pisse pisser porn porno pouffiasse poufiasse pussy putain pute salaud salopard
  salope saloperie sex sexe sexy shit slut sodomie sperme suceur suceuse tafiole tapette tarlouze teub tg vagin whore youpin zboub
  zizi zob filsdepute niquetamere tagueule trouduc trouducul`.split(/\s+/),
);

const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', 8: 'b', '@': 'a', $: 's', '€': 'e', '!': 'i' };

/** True for one of the listed words, or its plural. The word is already in lower case, without accents. */
export const isRudeWord = (word: string): boolean => RUDE.has(word) || RUDE.has(word.replace(/s$/, ''));

/** Matches whole words only, so that Constance, Véronique and Hercule pass. */
export function hasRudeWord(text: string): boolean {
  const plain = stripAccents(text.normalize('NFKC')).toLowerCase().replace(/\p{Cf}/gu, '');
  const decoded = plain.replace(/[0-9@$€!]/g, (sign) => LOOK_ALIKES[sign] ?? ' ');
  const numberless = plain.replace(/\d+(?!\p{L})/gu, ' ').replace(/[0-9@$€!]/g, (sign) => LOOK_ALIKES[sign] ?? ' ');
  return [plain, decoded, numberless].some((reading) => {
    const words = reading.match(/\p{L}+/gu) ?? [];
    return [...words, words.join('')].some((word) => isRudeWord(word) || isRudeWord(word.replace(/(.)\1{2,}/g, '$1')));
  });
}
