import { readFileSync } from 'node:fs';
import { BLANK } from '@/domain/common/text';
import type { Question } from '@/types/content';
import { acceptedSpellings } from '../pipeline/spellings';

/** Lefff's forms of one verb: six persons for each tense code, and `K` for the four past participles. */
type Forms = Record<string, string[] | undefined>;
const LEFFF: Record<string, Forms | undefined> = JSON.parse(
  readFileSync(require.resolve('french-verbs-lefff/dist/conjugations.json'), 'utf8'),
);

/** Longer names first: « conditionnel présent » is not the present. */
const TENSES: [name: string, code: string, compound?: true][] = [
  ['plus-que-parfait', 'I', true],
  ['passé composé', 'P', true],
  ['participe', 'K'],
  ['passé simple', 'J'],
  ['conditionnel', 'C'],
  ['impératif', 'Y'],
  ['imparfait', 'I'],
  ['futur', 'F'],
  ['présent', 'P'],
];

const PERSONS: Record<string, number> = {
  je: 0,
  'j’': 0,
  tu: 1,
  il: 2,
  elle: 2,
  on: 2,
  nous: 3,
  vous: 4,
  ils: 5,
  elles: 5,
};

function formsOf(verb: Forms, code: string, person?: number): string[] {
  const forms = (verb[code] ?? []).map((form) => (form === 'puis' ? 'peux' : form));
  return (person === undefined || code === 'K' ? forms : [forms[person] ?? '']).flatMap(
    acceptedSpellings,
  );
}

function isForm(
  answer: string,
  verb: Forms,
  [, code, compound]: (typeof TENSES)[number],
  person?: number,
): boolean {
  if (code === 'Y' && person !== undefined) return false;
  if (!compound)
    return (
      acceptedSpellings(answer).some((spelling) =>
        formsOf(verb, code, person).includes(spelling),
      ) || formsOf(verb, code, person).includes(answer.replace(/(?<=[aou])i(?=e)/, 'y'))
    );
  const words = answer.replace(/^n(?:e |’)/, '').split(' ');
  const isAuxiliary = ['avoir', 'être'].some((name) =>
    formsOf(LEFFF[name]!, code, person).includes(words[0]),
  );
  const isParticiple = formsOf(verb, 'K').includes(words.at(-1)!);
  return words.length > 1 ? isAuxiliary && isParticiple : isAuxiliary || isParticiple;
}

/** When the hint names a verb, the answer is its form: in the tense that the question names, and for the pronoun that opens the sentence. */
export function* checkVerb(question: Question): Generator<string> {
  const infinitive = question.hint?.split(',')[0];
  const verb = infinitive && /(er|ir|re)$/.test(infinitive) ? LEFFF[infinitive] : undefined;
  if (
    !verb ||
    !/conjugation|sujet-verbe|participe|e-er/.test(question.notionId) ||
    !question.text.includes(BLANK)
  )
    return;
  if (question.type !== 'mcq' && question.type !== 'type') return;

  const [, before, start, end] = question.text.match(/^(.*?)(\p{L}*)___(\p{L}*)/u)!;
  const answer =
    `${start}${question.type === 'mcq' ? question.answer : question.answer[0]}${end}`.toLowerCase();
  const pronoun = before
    .toLowerCase()
    .match(/(?:^|, )(je |j’|tu |ils? |elles? |on |nous |vous )(?:ne |n’)?$/)?.[1]
    .trim();
  const wording = `${question.hint} ${question.prompt}`.toLowerCase();
  const named = TENSES.find(([name]) => wording.includes(name));
  const fits = (named ? [named] : TENSES).some((tense) =>
    isForm(answer, verb, tense, pronoun ? PERSONS[pronoun] : undefined),
  );
  if (!fits && answer !== infinitive)
    yield `"${answer}" is not the form of "${infinitive}" that the question asks for`;
}
