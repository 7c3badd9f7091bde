/** Stems that have two correct spellings: the 1990 rectifications, then older doublets. */
const DOUBLETS: [RegExp, string][] = [
  [/oignon/, 'ognon'],
  [/événement/, 'évènement'],
  [/week-end/, 'weekend'],
  [/nénuphar/, 'nénufar'],
  [/pique-niqu/, 'piqueniqu'],
  [/porte-monnaie/, 'portemonnaie'],
  [/mille-pattes/, 'millepatte'],
  [/chauve-souris/, 'chauvesouris'],
  [/chariot/, 'charriot'],
  [/asseoir/, 'assoir'],
  [/^sécheresse/, 'sècheresse'],
  [/^crémerie/, 'crèmerie'],
  [/^céleri/, 'cèleri'],
  [/^réglement(?=a)/, 'règlement'],
  [/^corolle/, 'corole'],
  [/^girolle/, 'girole'],
  [/^imbécillité/, 'imbécilité'],
  [/^relais$/, 'relai'],
  [/^eczéma/, 'exéma'],
  [/guë/, 'güe'],
  [/^après-midi$/, 'après-midis'],
  [/(?<=^|’| )clé(?=s?$)/, 'clef'],
  [/cuillère/, 'cuiller'],
  [/cacahuète/, 'cacahouète'],
  [/yaourt/, 'yogourt'],
  [
    /(?<=^|’| )(p|ess|bal|effr|r|bég|dél|ég|débl)aie(?=s?$|nt$|r(?:ai|as|a|ons|ez|ont|ais|ait|ions|iez|aient)$)/,
    '$1aye',
  ],
  [
    /(préf|esp|rép|c|compl|prot|exag|s|r|inqui|lib|récup|accél|poss|cél|sugg|dig|gu|l|op|repé)é([bcdglrt]{1,2}|ch)e(?=r(?:ai|as|a|ons|ez|ont|ais|ait|ions|iez|aient)$)/,
    '$1è$2e',
  ],
  [
    /(ruiss|étinc|ép|renouv|fic|ensorc|att|chanc)elle(?=nt$|r|s?$)(?<!(?:étincelle|ficelle|attelle))/,
    '$1èle',
  ],
  [/(feuill|étiqu|empaqu|vol|hal)ette(?=nt$|r|s?$)(?<!étiquette)/, '$1ète'],
];

/** Where the circumflex on i or u tells two words apart, or is part of a verb ending, the 1990 spelling keeps it. */
const KEEPS_CIRCUMFLEX = /^(?:dû|mûr|sûr|jeûnes?|croî[st]|crû[st]?|.*[îû]n?[mt]es)$/;
const ENDS_LIKE_A_TENSE = /^(?:boîtes|flûtes|gîtes|voûtes|croûtes|abîmes|goûtes|coûtes)$/;

const dropCircumflex = (word: string): string =>
  KEEPS_CIRCUMFLEX.test(word.toLowerCase()) && !ENDS_LIKE_A_TENSE.test(word.toLowerCase())
    ? word
    : word.replace(/î/g, 'i').replace(/û/g, 'u').replace(/Î/g, 'I');

/** Every correct spelling of an answer printed in the traditional spelling, that one first. */
export function acceptedSpellings(answer: string): string[] {
  const doublets = DOUBLETS.map(([stem, other]) => answer.replace(stem, other));
  const all = [answer, ...doublets].flatMap((spelling) => [
    spelling,
    spelling.replace(/\p{L}+/gu, dropCircumflex),
  ]);
  return [...new Set(all)];
}
