import { stripAccents } from '../common/text';
import { withoutInvisibles } from './nickname';

const RUDE = new Set(
  `abruti abrutie anus asshole baise baiser baiseur bastard batard batarde bite bitch bordel bougnoule branle branler branleur
  branleuse caca chatte chiasse chier chieur chieuse chiotte clito cock con conard conasse connard connarde connasse conne connerie
  couille couillon cretin cretine cul cunt debile dick encule enculee enculer enfoire enfoiree faggot fdp fion foutre fuck fucker
  garce gouine grognasse hitler merde merdeuse merdeux merdique nazi negre negresse negro nichon nigga nigger nique niquer ntm
  partouze pd pedale pede pedophile penis petasse pisse pisser porn porno pouffiasse poufiasse pussy putain pute salaud salopard
  salope saloperie sex sexe sexy shit slut sodomie sperme suceur suceuse tafiole tapette tarlouze teub tg vagin whore youpin zboub
  zizi zob filsdepute niquetamere tagueule trouduc trouducul`.split(/\s+/),
);

/** Words that a lesson may need, or that only a nickname would hold, but that no child should be called by. */
const UNKIND = new Set(
  `anal bamboula bicot boloss bolos bouffon bouffonne branlette chinetoque chintok cocu crotte dildo emmerdeur emmerdeuse
  fesse fucking gogol idiot idiote imbecile mongol mongolien motherfucker nazie nikomok nkm ordure pouffe prout raclure retard
  sucer suce tantouze tchoin tepu testicule travelo violeur wanker youpine zeub niktamere nictamere vatefairefoutre fuckyou`.split(
    /\s+/,
  ),
);

/** No first name holds one of these, so they are refused inside a longer word too. */
const UNMISTAKABLE =
  /connard|connass|salope|salopard|encul[ae]|enfoir|putain|batard|couille|petasse|pouff?iasse|branleu|merdeu|bougnoul|tarlouz|pedophil|hitler|porno|fuck|bitch|nigger|asshole/;

/** What an insult is glued to, as in « groscon » and « têtedebite ». */
const PADDING =
  /^(grosse|gros|sale|petite?|ptite?|vieux|vieille|pauvre|super|mega|(espece|tete|face|sac|fils|fille|roi|reine)de|saca|big)+/;

const SIGNS: Record<string, string> = {
  0: 'o',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  8: 'b',
  9: 'g',
  '@': 'a',
  $: 's',
  '€': 'e',
};
/** Cyrillic and Greek letters that are drawn like Latin ones. */
const TWINS: Record<string, string> = {
  а: 'a',
  е: 'e',
  і: 'i',
  о: 'o',
  р: 'p',
  с: 'c',
  ѕ: 's',
  у: 'y',
  х: 'x',
  α: 'a',
  ι: 'i',
  ο: 'o',
  υ: 'u',
};

const isIn = (list: Set<string>, word: string): boolean =>
  list.has(word) || list.has(word.replace(/s$/, ''));

/** True for one of the listed words, or its plural. The word is already in lower case, without accents. */
export const isRudeWord = (word: string): boolean => isIn(RUDE, word);

/** Reads digits and signs as letters. A stroke can stand for an i or an l. */
const decode = (text: string, stroke: string): string =>
  text.replace(/[1!|]/g, stroke).replace(/[\d@$€]/g, (sign) => SIGNS[sign] ?? ' ');

/** The text as typed and cut at its capitals, each with its digits read as breaks, as letters, or as letters but for a closing number. */
function readingsOf(text: string): string[] {
  const plain = withoutInvisibles(stripAccents(text.normalize('NFKC')));
  return [plain, plain.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')]
    .map((cut) => cut.toLowerCase().replace(/\p{L}/gu, (letter) => TWINS[letter] ?? letter))
    .flatMap((folded) => [
      folded,
      ...[folded, folded.replace(/[\d!]+(?![\p{L}\d])/gu, ' ')].flatMap((coded) => [
        decode(coded, 'i'),
        decode(coded, 'l'),
      ]),
    ]);
}

/** Each word, each run of three or more lone letters, and the whole without its gaps, unless it ends in an initial, as « Ana L. » does. */
function wordsIn(reading: string): string[] {
  const words = reading.match(/\p{L}+/gu) ?? [];
  const spelt = words.join(' ').match(/\b[a-z]( [a-z]\b){2,}/g) ?? [];
  return [
    ...words,
    ...spelt.map((letters) => letters.replace(/ /g, '')),
    ...(words.at(-1)?.length === 1 ? [] : [words.join('')]),
  ];
}

const unstretched = (word: string): string[] => [
  word,
  word.replace(/(.)\1{2,}/g, '$1'),
  word.replace(/(.)\1{2,}/g, '$1$1'),
];

const isInsult = (word: string): boolean => isRudeWord(word) || isIn(UNKIND, word);

function holdsRudeWord(reading: string): boolean {
  const words = wordsIn(reading).flatMap(unstretched);
  return (
    words.some((word) => isInsult(word) || isInsult(word.replace(PADDING, ''))) ||
    unstretched(reading).some((text) => UNMISTAKABLE.test(text))
  );
}

/** Short words match only whole, so that Constance, Véronique and Hercule pass. */
export const hasRudeWord = (text: string): boolean => readingsOf(text).some(holdsRudeWord);
