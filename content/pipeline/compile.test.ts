import { checkAnswers } from '@/content/checks/answers';
import { findRepeats } from '@/content/checks/repeats';
import { checkQuestionTexts } from '@/content/checks/texts';
import { checkVerb } from '@/content/checks/verbs';
import { openBank } from '@/domain/questions/bank';
import { LESSON, questionFrom } from '@/testing/fixtures';
import { compile, readSourceFiles } from './compile';
import { formatFault } from './fault';
import { idsIn, stampIds } from './ids';

const FILE = 'ce2.spelling.essai.txt';
const samples = Object.fromEntries(
  Object.entries(readSourceFiles()).filter(([file]) =>
    /cp\.vocabulary\.premiers|ce1\.spelling\.s-ss|cm2\.homophones\.leur/.test(file),
  ),
);

test.each([
  ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
  ['CR', (text) => text.replace(/\n/g, '\r')],
  ['a BOM', (text) => `\ufeff${text}`],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['straight apostrophes', (text) => text.replace(/’/g, "'")],
  ['curly apostrophes', (text) => text.replace(/'/g, '’')],
  ['blank lines and stray spaces', (text) => text.replace(/\n/g, ' \t\n\n  ')],
  [
    'capitals on the fields',
    (text) =>
      text.replace(/^(prompt|why|title)/gm, (name) => name[0].toUpperCase() + name.slice(1)),
  ],
  ['autocorrected arrows', (text) => text.replace(/ -> /g, ' → ')],
  ['no-break spaces', (text) => text.replace(/ (?=[?!:»])/g, '\u202f')],
])('sources saved with %s build the same bank', (_, resave) => {
  const { banks, faults } = compile(
    Object.fromEntries(Object.entries(samples).map(([file, text]) => [file, resave(text)])),
  );
  expect(faults).toEqual([]);
  expect(banks.flatMap((bank) => bank.notions)).toHaveLength(3);
  expect(banks).toEqual(compile(samples).banks);
});

test.each([
  ['## mcq 1 @aaaaa\nLéa [a|à un vélo. @bbbbb', 12, 'bracket'],
  ['## mcq 1 @aaaaa\nLéa [a|à] un vélo.', 12, 'no id'],
  ['## mcq 1 @aaaaa\nLéa [a|a] un vélo. @bbbbb', 12, 'twice'],
  ['## mcq 1 @aaaaa\nLéa [a|à] un vélo. @aaaaa', 12, 'also at'],
  ['## mcq 9 @aaaaa', 11, 'heading'],
  ['## order 1 @aaaaa\nPromt: Range.\nIl dort. @bbbbb', 12, 'known field'],
  ['## mcq 1 @aaaaa\nLéa [a|à] faim. ~futur @bbbbb', 12, 'no notion'],
  ['titel: Oups', 11, 'known field'],
  ['## findError 1 @aaaaa\nIl [a|à] mal à la main. @bbbbb', 12, 'occurs twice'],
  ['## mcq 1 @aaaaa\nwhy: Voir {1}.\nLéa [a|à] un vélo. @bbbbb', 13, 'no value'],
  ['## mcq 1 @aaaaa\nL\ufffda [a|à] un vélo. @bbbbb', 12, 'UTF-8'],
  ['## order 1 @aaaaa\nIl dort. = Il court. @bbbbb', 12, 'same tiles'],
])('%j fails at line %i', (body, line, message) => {
  expect(compile({ [FILE]: LESSON + body }).faults.map(formatFault)).toContainEqual(
    expect.stringMatching(new RegExp(`^${FILE}:${line}: .*${message}`)),
  );
});

test('adding, moving or removing a question changes no other id', () => {
  const stamp = (text) => stampIds(FILE, text, idsIn([text]));
  const lines = stamp(`${LESSON}## mcq 1\nIl [a|à] faim.\nIl [a|à] soif.\nIl [a|à] peur.`).split(
    '\n',
  );
  const [hungry, thirsty] = lines.slice(-3);
  const edited = stamp([...lines.slice(0, -3), 'Il [a|à] mal.', thirsty, hungry].join('\n'));
  expect(edited.split('\n').slice(-2)).toEqual([thirsty, hungry]);
  expect(idsIn([edited]).size).toBe(4);
});

test('a file that is not UTF-8 is refused, and never rewritten', () => {
  const text = Buffer.from(`${LESSON}## mcq 1\nLéa [a|à] faim.`, 'latin1').toString('utf8');
  const faults = [];
  expect(stampIds(FILE, text, new Set(), faults)).toBe(text);
  expect(faults.map(formatFault)).toEqual([expect.stringContaining('UTF-8')]);
});

test('a question that needs a later notion takes its period', () => {
  const { banks } = compile({
    [FILE]: `${LESSON}## mcq 1 @aaaaa\nIl [a|à] faim. ~futur @bbbbb\nIl [a|à] soif. @ccccc`,
    'ce2.conjugation.futur.txt': LESSON.replace('period: 1', 'period: 4'),
  });
  expect(openBank(banks[2]).questions.map((question) => question.period)).toEqual([4, 1]);
});

describe('the checks catch', () => {
  const verb = (line) =>
    [...checkVerb(questionFrom('type 1', line, 'ce2.conjugation.essai'))].length;

  test('a wrong verb form, person or tense', () => {
    expect(
      [
        'Tu [chante]. (chanter)',
        'Il [chantait]. (chanter, futur)',
        'Il [a prit]. (prendre, passé composé)',
      ].map(verb),
    ).toEqual([1, 1, 1]);
    expect(
      [
        'Tu [chantes]. (chanter)',
        'Je [paie]. (payer, présent)',
        'Il [a pris]. (prendre, passé composé)',
      ].map(verb),
    ).toEqual([0, 0, 0]);
  });

  test('a correct spelling used as a mistake, and a letter that no key types', () => {
    const questions = [
      questionFrom('mcq 1', 'La [maîtresse|maitresse].'),
      questionFrom('mcq 1', 'Le go[û|u]ter.'),
      questionFrom('findError 1', 'Ma [clé|clef].'),
      questionFrom('type 1', 'Un [cañon].'),
    ];
    expect(questions.map((question) => [...checkAnswers(question)].length)).toEqual([1, 1, 1, 1]);
  });

  test('a rude wrong choice', () =>
    expect([...checkQuestionTexts(questionFrom('mcq 1', 'Un [col|con].'))].join()).toContain(
      'rude',
    ));

  test('a sentence used again with another first name', () => {
    const [first, second] = [
      questionFrom('mcq 1', 'Léa [a|à] un beau vélo.'),
      questionFrom('findError 1', 'Tom a un [beau|bo] vélo.'),
    ];
    expect(findRepeats([], [first, second], (word) => ['Léa', 'Tom'].includes(word)).twins).toEqual(
      [[second.id, first.id]],
    );
  });
});
