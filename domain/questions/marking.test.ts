import * as fc from 'fast-check';
import { questionFrom } from '@/testing/fixtures';
import { cardOf } from './card';
import { canSubmitTyped, mark } from './marking';
import { quotedText } from './markup';
import { describeSlip } from './slips';

const typed = (word) => questionFrom('type 1', `Voici : [${word}].`);
const plain = (text) => quotedText(text).replace(/\u00a0/g, ' ');

describe('a typed word', () => {
  test.each([
    ['j’ai', "j'ai"],
    ['j’ai', 'jʼai'],
    ['j’ai', 'j´ ai'],
    ['école', 'e\u0301cole'],
    ['sœur', 'soeur'],
    ['chevaux', ' Chevaux '],
    ['maîtresse', 'maitresse'],
    ['goûtes', 'goutes'],
    ['paie', 'paye'],
    ['essaierons', 'essayerons'],
    ['oignons', 'ognons'],
    ['clé', 'clef'],
    ['préférerai', 'préfèrerai'],
    ['ont mangé', 'ont\u00a0 mangé'],
  ])('%s is right as %j', (word, given) => expect(mark(typed(word), given).correct).toBe(true));

  test.each([
    ['école', 'ecole'],
    ['chantes', 'chante'],
    ['à', 'a'],
    ['sûr', 'sur'],
    ['dû', 'du'],
    ['fûmes', 'fumes'],
    ['forêt', 'foret'],
    ['chat', ''],
  ])('%s is wrong as %j', (word, given) => expect(mark(typed(word), given).correct).toBe(false));

  test('the card says that only the accent is missing, and shows sœur', () => {
    expect(plain(mark(typed('école'), 'ecole').explanation)).toBe(
      'Il manque seulement l’accent : « é ». Explication.',
    );
    expect(mark(typed('sœur'), 'soeur').expected).toBe('sœur');
  });

  test('the capital counts only where it is what the question tests', () => {
    const question = questionFrom('type 1 capitals', 'Il habite à [Paris].');
    expect(mark(question, 'Paris').correct).toBe(true);
    expect(mark(question, 'paris').explanation).toContain('Il manque la majuscule.');
  });

  test('a missing plural mark is named, but not the s of a singular', () => {
    expect(
      plain(
        mark(questionFrom('type 1', 'Trois [chats]. (chat)', 'ce1.agreement.essai'), 'chat')
          .explanation,
      ),
    ).toContain('le « s » du pluriel');
    expect(
      mark(questionFrom('type 1', 'Une [souris]. (souris)', 'ce1.agreement.essai'), 'souri')
        .explanation,
    ).not.toContain('pluriel');
  });

  test('where only letters are missing, the whole word is right too, and a slip is placed in the whole word', () => {
    const question = questionFrom('type 1', 'un p[oi]sson');
    expect([mark(question, 'oi').correct, mark(question, 'poisson').correct]).toEqual([true, true]);
    expect(plain(mark(question, 'o').explanation)).toBe('Il faut « oi », pas « o ». Explication.');
  });

  test.each([
    ['che[val]', 'cheva', 'cheva'],
    ['che[val]', 'ceval', 'ceval'],
    ['che[val]', 'va', 'cheva'],
    ['p[oi]sson', 'poison', 'poison'],
    ['p[oi]sson', 'oua', 'pouasson'],
  ])('for %s, the card reads %s as %s', (word, given, meant) => {
    const question = questionFrom('type 1', `un ${word}`);
    expect(
      cardOf(question, given, mark(question, given))
        .given.map(({ text }) => text)
        .join(''),
    ).toBe(meant);
  });

  test('nothing, or spaces, cannot be submitted', () =>
    expect(['', '  ', '\u00a0', 'a'].map(canSubmitTyped)).toEqual([false, false, false, true]));

  test('one letter more, less or changed is never right, and always explained', () => {
    const question = typed('chantent');
    fc.assert(
      fc.property(fc.nat(8), fc.nat(1), fc.constantFrom('', ...'aesté'), (at, removed, letter) => {
        const given = 'chantent'.slice(0, at) + letter + 'chantent'.slice(at + removed);
        fc.pre(given !== 'chantent');
        expect(mark(question, given)).toMatchObject({
          correct: false,
          explanation: expect.stringMatching(/^(\S.+\. )?Explication\.$/),
        });
      }),
    );
  });
});

test.each([
  ['garcon', 'garçon', 'Il manque seulement la cédille.'],
  ['eleve', 'élève', 'Il manque seulement les accents.'],
  ['mére', 'mère', 'Il faut « è », pas « é ».'],
  ['pome', 'pomme', 'Il faut deux « m ».'],
  ['dansser', 'danser', 'Il faut un seul « s ».'],
  ['chantes', 'chantent', 'À la fin, il faut « ent », pas « es ».'],
  ['mondarine', 'mandarine', 'Il faut « an », pas « on ».'],
  ['bato', 'bateau', 'À la fin, il faut « eau », pas « o ».'],
  ['chêne', 'arbre', null],
  ['veil', 'veille', 'À la fin, il faut « eille », pas « eil ».'],
  ['jetterer', 'jetterez', 'À la fin, il faut « ez », pas « er ».'],
  ['enmène', 'emmène', 'Il faut « emm », pas « enm ».'],
  ['dabord', 'd’abord', 'Il manque l’apostrophe.'],
  ['parceque', 'parce que', 'Il faut séparer les mots.'],
  ['iver', 'hiver', 'Il manque un « h » au début.'],
  ['lapin', 'voiture', null],
])('%s for %s: %s', (given, expected, remark) =>
  expect(plain(describeSlip(given, expected)?.remark ?? '')).toBe(remark ?? ''),
);

test('either « la » tile goes in either place', () => {
  const question = questionFrom('order 1', 'Le chat voit la souris sous la table.');
  expect(
    mark(question, ['Le', 'chat', 'voit', 'la', 'souris', 'sous', 'la', 'table.']).correct,
  ).toBe(true);
  const verdict = mark(question, ['Le', 'chat', 'la', 'voit', 'souris', 'sous', 'la', 'table.']);
  expect(plain(verdict.explanation)).toBe('Explication.');
  expect([
    mark(question, ['Le', 'chat']).correct,
    mark(question, [...question.answer, 'la']).correct,
  ]).toEqual([false, false]);
});

test('every listed order is right', () => {
  const question = questionFrom(
    'order 1',
    'Il / joue / ici / souvent / seul. = Il / joue / souvent / ici / seul.',
  );
  expect(mark(question, ['Il', 'joue', 'souvent', 'ici', 'seul.']).correct).toBe(true);
});

test('a sort is right only with every word in its bin, and the card speaks of the word astray', () => {
  const question = questionFrom(
    'sort 1',
    'why: On dit {proof}.\nun [chat] | il faut [lire] | un [petit] pas',
  );
  fc.assert(
    fc.property(fc.array(fc.constantFrom('nom', 'verbe', 'adjectif'), { maxLength: 4 }), (bins) => {
      expect(mark(question, bins).correct).toBe(bins.join() === question.answer.join());
    }),
  );
  expect(
    mark(
      question,
      question.answer.map((bin) => (bin === 'verbe' ? 'nom' : bin)),
    ).explanation,
  ).toBe('On dit il faut lire.');
});

test('a hunt’s reason has no filler; a choice’s card speaks to the choice', () => {
  expect(plain(mark(questionFrom('findError 1', 'Léa [a|à] un vélo.'), 'vélo').explanation)).toBe(
    'Explication.',
  );
  const question = questionFrom(
    'mcq 1',
    'Tu [chantes|chante=Ça va avec il.|chantent=Ça va avec ils.].',
  );
  expect(['chante', 'chantent'].map((choice) => mark(question, choice).explanation)).toEqual([
    'Ça va avec il. Explication.',
    'Ça va avec ils. Explication.',
  ]);
});

test('the whole word is right with its elided article', () => {
  expect(mark(questionFrom('type 1', 'L’[oi]seau chante.'), "L'oiseau").correct).toBe(true);
});

test('a wrong answer with a reason of its own is not given the usual one', () => {
  const question = questionFrom(
    'mcq 1',
    'instead c: Pense à {1}.\nun con[s|c|ss==Un seul suffit.]eil | conseiller',
  );
  expect(['c', 'ss'].map((given) => mark(question, given).explanation)).toEqual([
    'Pense à conseiller.',
    'Un seul suffit.',
  ]);
});

test('every misplaced word of a sort is explained', () => {
  const question = questionFrom(
    'sort 1',
    `why: {word} ${'mot '.repeat(30)}.\nun [chat] | il faut [lire] | un [petit] pas`,
  );
  expect(mark(question, []).explanation.match(/chat|lire|petit/g)).toHaveLength(3);
});

describe('a puzzle with a spare tile', () => {
  const question = questionFrom(
    'order 1',
    'why vendu: Pas {with vendues}.\nElles / ont / <tout [vendu|vendues=Sans accord.]>.',
  );

  test('says so, and deals it', () => {
    expect(question.prompt).toBe('Réponds. Une étiquette est en trop.');
    expect([...question.choices].sort()).toEqual(['Elles', 'ont', 'tout vendu.', 'tout vendues.']);
  });

  test('is right only without it, and explains the mistake that was made', () => {
    expect(mark(question, ['Elles', 'ont', 'tout vendu.']).correct).toBe(true);
    expect(mark(question, ['Elles', 'ont', 'tout vendues.']).explanation).toBe(
      'Sans accord. Pas tout vendues.',
    );
    expect(mark(question, ['ont', 'Elles', 'tout vendu.']).explanation).toContain(
      'commence par une majuscule',
    );
  });
});

test.each([
  ['ven<t>', 'ven', 'Il manque un « t » à la fin. Explication.'],
  ['ven<t>', 'vant', 'Il faut « en », pas « an ». Ce son a plusieurs écritures'],
  ['sa<l>on', 'sallon', 'Il faut un seul « l ». Explication.'],
  ['sal<on>', 'sallon', 'Il faut un seul « l ». Simple ou double'],
  ['<en>core', 'encor', 'Il manque un « e » à la fin. Une consonne qu’on entend'],
  ['<ch>oisir', 'choisire', 'comme « finir »'],
  ['<j>ournal', 'journale', 'peuvent s’entendre sans « e »'],
  ['vi<s>age', 'visaje', 'comme dans « nuage »'],
  ['ra<p>idement', 'rapidemant', 'comme dans « lentement »'],
  ['<b>rique', 'briqu', 'Une consonne qu’on entend'],
  ['<g>rand', 'gran', 'de la même famille'],
  ['n<u>it', 'nuite', 'on entendrait la lettre d’avant'],
  ['cham<p>', 'chanp', 'Devant « m », « b » ou « p »'],
  ['<j>ournal', 'jounal', 'Il manque un « r ». Relis ton mot'],
  ['<j>ournal', 'revue', 'Explication.'],
])('for %s written %s, the reason speaks to that mistake', (word, given, reason) =>
  expect(plain(mark(typed(word), given).explanation)).toContain(reason),
);

test('the word before the blank may be written too, and a slip is still found after it', () => {
  const question = questionFrom('type 1', 'Tu [donnes] la main.');
  expect(mark(question, 'tu donnes').correct).toBe(true);
  expect(mark(question, 'il donnes').correct).toBe(false);
  expect(plain(mark(question, 'Tu donne').explanation)).toContain('Il manque un « s » à la fin.');
  expect(mark(questionFrom('type 1', 'Nous [nous levons].'), 'nous levons').correct).toBe(true);
});

test.each([
  ['Je pas ne suis malade.', 'Après « Je », pose l’étiquette « ne ». Ils entourent le verbe.'],
  ['Je ne suis malade. pas', 'Le point ferme la phrase : l’étiquette « malade » vient en dernier.'],
])('the right tiles in the order %s are told what is out of place', (built, reason) => {
  const question = questionFrom(
    'order 1',
    'misordered: Ils entourent le verbe.\nJe [ne|n’] suis pas malade.',
  );
  expect(plain(mark(question, built.split(' ')).explanation)).toBe(reason);
});

test('in CP, a misplaced article is told to stay before its noun', () => {
  const question = questionFrom(
    'order 1',
    'misordered: Règle.\nLéo a un vélo rouge.',
    'cp.grammar.essai',
  );
  expect(plain(mark(question, ['Léo', 'a', 'vélo', 'un', 'rouge.']).explanation)).toBe(
    'Le petit mot « un » annonce ce dont on parle : pose-le devant « vélo ».',
  );
});

test('swapped syllables are pointed out', () => {
  expect(plain(mark(questionFrom('order 1', 'a+vo+cat'), ['a', 'cat', 'vo']).explanation)).toBe(
    'Dis lentement « a·vo·cat » : après « a », tu entends « vo ».',
  );
});

describe('whatever a keyboard sends', () => {
  test.each([
    ['lit', 'lit\u0301'],
    ['école', 'é\u0301cole'],
    ['lit', 'l\u0130t'],
  ])('%s written %j has an accent too many', (word, given) =>
    expect(plain(mark(typed(word), given).explanation)).toBe(
      'Il y a un accent en trop. Explication.',
    ),
  );

  test('gets a verdict and a card', () => {
    const questions = [
      ...['lit', 'éc<o>le', 'garçon', 'sœur', 'j’ai', 'ont mangé', 'arc-en-ciel'].map(typed),
      questionFrom('type 1', 'Un [b]allon.'),
      questionFrom('type 1 capitals', 'Voici [Paris].'),
    ];
    const combining = fc
      .integer({ min: 0x300, max: 0x36f })
      .map((code) => String.fromCharCode(code));
    const stray = fc.oneof(
      combining,
      fc.constantFrom(...'_/*«»·-’ İß\ud83d'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(12), fc.nat(2), stray), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(fc.constantFrom(...questions), edits, (question, changes) => {
        const given = changes.reduce(
          (text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut),
          question.answer[0],
        );
        const verdict = mark(question, given);
        expect(plain(verdict.explanation)).not.toContain('undefined');
        const { solution } = cardOf(question, given, verdict);
        expect(solution.map(({ text }) => text).join('')).toBe(question.solution);
      }),
      { numRuns: 2000 },
    );
  });
});
