import { compile } from '@/content/pipeline/compile';
import { stampIds } from '@/content/pipeline/ids';
import { openBank } from '@/domain/questions/bank';
import { newChild } from '@/domain/family/child';
import { rightAnswerOf } from '@/domain/questions/marking';
import { LEVELS, QUESTION_TYPES } from '@/types/content';

export const at = (date, time = '10:00') => ({ now: Date.parse(`${date}T${time}:00Z`), date });

export const aChild = (changes = {}) => ({
  ...newChild(
    '00000000-0000-4000-8000-000000000001',
    { nickname: 'Léa', grade: changes.grade ?? 'CE2', crown: 'queen', easyReading: false },
    Date.parse('2027-01-01'),
  ),
  ...changes,
});

export const LESSON =
  'title: Titre\nperiod: 1\nposition: 1\nrule: Règle.\ncheck: Astuce.\nexample: Un.\nexample: Deux.\nexample: Trois.\nprompt: Réponds.\nwhy: Explication.\n';

/** Compiles one line of the source format into a question. */
export function questionFrom(heading, line, notionId = 'ce2.spelling.essai') {
  const file = `${notionId}.txt`;
  const { banks, faults } = compile({
    [file]: stampIds(file, `${LESSON}## ${heading}\n${line}`, new Set()),
  });
  if (faults.length) throw new Error(faults[0].message);
  return banks.flatMap((bank) => openBank(bank).questions)[0];
}

const BODIES = {
  mcq: { choices: ['a', 'à'], answer: 'a', remarks: {} },
  type: { answer: ['a'], remarks: {} },
  findError: { choices: ['Il', 'à'], answer: 'à', repair: 'a' },
  order: {
    choices: ['dort.', 'Il'],
    answer: ['Il', 'dort.'],
    otherOrders: [],
    separator: ' ',
    remarks: {},
  },
  sort: {
    choices: ['chat', 'lire', 'petit'],
    answer: ['nom', 'verbe', 'adjectif'],
    reasons: ['Nom.', 'Verbe.', 'Adjectif.'],
  },
};

/** A made-up grade: each subject is one notion, with `size` questions of every type at every level. */
export function madeUpBankFile({
  grade = 'CE2',
  subjects = ['spelling', 'grammar', 'agreement', 'vocabulary'],
  size = 2,
} = {}) {
  const notions = subjects.map((subject, i) => ({
    id: `${grade.toLowerCase()}.${subject}.n${i}`,
    grade,
    subject,
    title: `Notion ${i}`,
    period: 1,
    worked: { example: 'Exemple.', steps: ['Étape.'] },
    tables: [],
    ruleText: 'Règle.',
    check: 'Astuce.',
    examples: [],
  }));
  const exercises = notions.flatMap((notion) =>
    QUESTION_TYPES.flatMap((type) =>
      LEVELS.map((difficulty) => {
        const id = `${notion.id}-${type}-${difficulty}`;
        const questions = Array.from({ length: size }, (_, i) => ({
          id: `${id}-${i}`,
          type,
          prompt: 'Réponds.',
          text: '',
          explanation: 'Explication.',
          solution: 'Il a.',
          ...BODIES[type],
        }));
        return { id, notionId: notion.id, type, difficulty, questions };
      }),
    ),
  );
  return { grade, notions, exercises };
}

export const madeUpBank = (options) => openBank(madeUpBankFile(options));

export const answerTo = (question, right) => (right ? rightAnswerOf(question) : 'faux');
