/** The letter keys, in the AZERTY order that French children meet at school, under a row of accents. */
export const KEY_ROWS = ['éèêëàâçîïô', 'azertyuiop', 'qsdfghjklm', 'wxcvbn', 'ûùœ’-'] as const;

/** Characters in a typed answer, at most. */
export const TYPED_LIMIT = 28;

const TYPABLE = new Set([...KEY_ROWS.join(''), ' ']);

export const isTypable = (text: string): boolean =>
  [...text.toLowerCase()].every((letter) => TYPABLE.has(letter));
