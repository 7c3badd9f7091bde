import { questionFrom } from '@/testing/fixtures';
import { cardOf } from './card';
import { mark } from './marking';

const BRACKETS = { answer: '[]', cited: '()' };

/** [answer], (cited), and <spots> inside either. */
function drawn(stretches) {
  return stretches
    .map(({ text, role, spot }) => {
      const [open = '', close = ''] = BRACKETS[role] ?? [];
      return open + (spot ? `<${text}>` : text) + close;
    })
    .join('')
    .replace(/\]\[|\)\(/g, '')
    .replace(/\u00a0/g, ' ');
}

test.each([
  [
    'mcq 1',
    'why: On dit « {upto avait} ».\nLéa [a|à] un vélo.',
    'à',
    '(Léa) [<a>] un vélo.',
    '[<à>]',
  ],
  [
    'mcq 1',
    'why: Vois « les chats ».\nLes chats [dorment|dort] là.',
    'dort',
    '(Les chats) [dor<men>t] là.',
    '[dort]',
  ],
  [
    'mcq 1',
    'why: Le pronom « les ».\nLes fruits, je les [coupe|coupes].',
    'coupes',
    'Les fruits, je (les) [coupe].',
    '[coupe<s>]',
  ],
  [
    'mcq 1',
    'why: Pas « cela est ».\nC’est là qu’il [s’est|c’est] caché.',
    'c’est',
    'C’est là qu’il [<s>’est] caché.',
    '[<c>’est]',
  ],
  [
    'mcq 1',
    'why: Pas « va avait pied ».\nIl va [à|a] pied.',
    'a',
    'Il (va) [<à>] (pied).',
    '[<a>]',
  ],
  ['type 1', 'La [g]irafe', 'jiraf', 'La [girafe]', '[jiraf]'],
  ['mcq 1', 'un [b|d]allon', 'd', 'un [<b>allon]', '[<d>allon]'],
  ['mcq 1', 'un bat[eau|au]', 'au', 'un [bat<eau>]', '[bat<au>]'],
  ['mcq 1', 'Qui ronfle[?|.]', '.', 'Qui ronfle [<?>]', '[<.>]'],
  ['type 1', 'un [élève]', 'Eleve', 'un [<é>l<è>ve]', '[<E>l<e>ve]'],
  ['type 1', 'un [arbre]', 'chêne', 'un [arbre]', '[chêne]'],
  ['type 1', 'Ma [fam<ill>e] rit.', 'maman', 'Ma [fam<ill>e] rit.', '[maman]'],
  ['type 1', 'un che[val]', 'ceval', 'un [<ch>eval]', '[<c>eval]'],
  ['type 1', 'un che[val]', 'va', 'un [cheva<l>]', '[cheva]'],
  ['type 1', 'un p[oi]sson', 'poison', 'un [poi<ss>on]', '[poi<s>on]'],
  ['findError 1', 'Papa [a|à] mal.', 'mal', 'Papa [<a>] mal.', '[<à>]'],
  [
    'order 1',
    'Le chat voit la souris.',
    ['Le', 'chat', 'la', 'voit', 'souris.'],
    'Le chat [voit] [la] souris.',
    'Le chat [la] [voit] souris.',
  ],
  [
    'order 1',
    'Elles / ont / [ri|ries].',
    ['Elles', 'ont', 'ries.'],
    'Elles ont [ri.]',
    'Elles ont [ries.]',
  ],
])('%s %j, given %j', (heading, line, given, solution, own) => {
  const question = questionFrom(heading, line);
  const card = cardOf(question, given, mark(question, given));
  expect([drawn(card.solution), drawn(card.given)]).toEqual([solution, own]);
});

test('a question that fills no blank stays in sight above its answer', () => {
  const question = questionFrom('mcq 1', 'prompt: Et {target} ?\nLe *chat* dort. -> [nom|verbe]');
  const card = cardOf(question, 'verbe', mark(question, 'verbe'));
  expect([card.asked, card.solution].map(drawn)).toEqual(['Le (chat) dort.', '[nom]']);
});

test('a sort shows each misplaced card with its bin and its reason', () => {
  const question = questionFrom(
    'sort 1',
    'why: {proof}.\nun [chat] | il faut [lire] | un [petit] pas',
  );
  const given = ['nom', 'nom', 'nom'];
  const { misplaced } = cardOf(question, given, mark(question, given));
  expect(misplaced.map(({ face, bin, reason }) => `${face} ${bin} ${reason}`).sort()).toEqual([
    'lire verbe il faut lire.',
    'petit adjectif un petit pas.',
  ]);
});
