import { questionFrom } from '@/testing/fixtures';
import { mark } from './marking';
import { plainText } from './markup';
import { spokenCard, spokenQuestion } from './reading';
import { spoken } from './spoken';

test.each([
  ['Écris _o_ ou _eau_.', 'Écris o ou e, a, u.'],
  ['Avec « ils », on écrit -ent.', 'Avec ils, on écrit e, n, t.'],
  ['Il faut « ss », pas **é**.', 'Il faut s, s, pas e accent aigu.'],
  ['Écris _a_ ou _à_.', 'Écris a ou a accent grave.'],
  ['Entends-tu /in/ ?', 'Entends-tu le dernier son du mot lapin ?'],
  ['Le son /v/ vibre.', 'Le premier son du mot vélo vibre.'],
  ['Dis dra·gon 🐉.', 'Dis dragon.'],
  ['une ro**s**e', 'une rose'],
  ['Il **n’**aime **pas** ça.', 'Il n’aime pas ça.'],
  ['Le préfixe re- se lit.', 'Le préfixe r, e, se lit.'],
])('%s is said as %s', (marked, said) => expect(spoken(marked)).toBe(said));

test('marks never show', () => {
  expect(plainText('Dans « p**a**pa », /a/ s’écrit _a_ ; ___ reste.')).toBe(
    'Dans papa, a s’écrit a ; ___ reste.',
  );
});

test.each([
  ['a word to spell is said', 'mcq 1', '🐟 un poi[ss|s]on', 'ce1.spelling.x', 'un poisson.'],
  [
    'a hunt is read mended',
    'findError 1',
    'Le [poisson|poison] nage.',
    'ce1.spelling.x',
    'Le poisson nage.',
  ],
  [
    'a verb to find is a pause',
    'mcq 1',
    'Nous chant[ons|ez] fort. (chanter)',
    'ce1.conjugation.x',
    'Nous … fort. chanter.',
  ],
  ['punctuation takes no word with it', 'mcq 1', 'Qui ronfle[?|.]', 'cp.grammar.x', 'Qui ronfle …'],
  ['a word to decode is not said', 'mcq 1', 'say: -\nlavabo -> [3|2]', 'cp.spelling.x', ''],
  [
    'a picture is named, and its written choices are not',
    'mcq 1',
    '🏍️ -> [moto|mule]',
    'cp.spelling.x',
    'moto.',
  ],
])('%s', (_, heading, line, notionId, said) => {
  expect(spokenQuestion(questionFrom(heading, line, notionId))).toBe(`Réponds. ${said}`.trim());
});

test('pictures offered as choices are named, before and after the answer', () => {
  const question = questionFrom(
    'mcq 1 heard',
    'say: {answer}. {choices}\n-> [🐱|🐶]',
    'cp.spelling.x',
  );
  expect(spokenQuestion(question)).toMatch(/^Réponds\. chat\. (chat\. chien|chien\. chat)\.$/);
  expect(spokenCard(question, mark(question, '🐶'))).toBe('chat. Explication.');
  expect(question.glimpse).toBe('chat.');
});

test('a dictation says its sentence, and never the child’s own spelling', () => {
  const question = questionFrom('type 1 dictation', 'Ma [fam<ill>e] arrive.');
  expect(question).toMatchObject({ answer: ['famille'], hardSpot: [3, 6], glimpse: 'famille' });
  expect(spokenQuestion(question)).toContain('Ma famille arrive.');
  expect(spokenCard(question, mark(question, 'xyzzy'))).toBe('Ma famille arrive. Explication.');
});
