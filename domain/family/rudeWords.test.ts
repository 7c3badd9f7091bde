import { hasContactDetails } from './contactDetails';
import { nicknameFault } from './nickname';
import { hasRudeWord, isRudeWord } from './rudeWords';

const FIRST_NAMES =
  `Fanny Constance Véronique Hercule Dominique Baptiste Monique Angélique Frédérique Conrad Connor Concepción Constantin Ursule
  Cassandre Pénélope Salomé Sixtine Sextus Jean-Baptiste Marie-Ange Loïc Maëlys Gwenaël Nolwenn Fiona Fionn Siobhán Anis Anas Anass Anouk
  Anaïs Analia Nazim Nazih Assia Yassine Oussama Aïcha Chaïma Zoubir Zoubida Fatoumata Mamadou Moussa Aïssatou N’Golo Konan Bintou Kofi
  Chinedu Titouan Pedro Peppe João Inês Nicolás Nikita Nikos Niki Dickson Kshitij Harshit Pooja Anusha Shital Phúc Bích Dũng Cúc Mei Xuân
  Yoshito Takeshi Haruto Ji-woo Ufuk Çağla Şeyma Merdan Małgorzata Bogdan Негина Саша Νίκος محمد נועה 美玲 Teiva Moana`.split(
    /\s+/,
  );

describe('the nickname filter', () => {
  it.each([
    ...FIRST_NAMES,
    'Léa B.',
    'Ana L.',
    'T.G.',
    'Léa P. D.',
    'Tom 2',
    'Lucas13',
    'SuperZoé',
    'McConnell',
    'Ben Culot',
    'Saleh',
    'Megane',
    'Rue',
    'Rue B.',
    'Léa CM2',
    'Léa 2017',
    'J.Fred',
    'Zoé 🦄',
  ])('passes %s', (name) => {
    expect([nicknameFault(name), hasRudeWord(name), hasContactDetails(name)]).toEqual([
      null,
      false,
      false,
    ]);
  });

  it.each([
    ['a phone number', ['06 12 34 56 78', 'Léa 0612345678', 'Tom 06.12.34', 'Léa ０６１２３４']],
    ['a number in words', ['zéro six douze vingt']],
    ['a handle', ['snap: @lea_2017', '@lea', 'lea_2017', 'Léa#1234', 'insta lea', 'TikTokLéa']],
    ['a web or mail address', ['lea.fr', 'www lea', 'lea gmail', 't.me/lea']],
    ['a street', ['12 rue Hugo', 'Léa rue des Lilas', '3 bd Foch', '8 allée Verte']],
  ])('refuses %s', (_, nicknames) => {
    expect(nicknames.filter((nickname) => !hasContactDetails(nickname))).toEqual([]);
  });

  it.each(['\u3164', '\u115f\u1160', '\uffa0', '\u2800', '...', '123'])(
    'finds no visible letter in %j',
    (nickname) => expect(nicknameFault(nickname)).toBe('blank'),
  );

  it.each([
    ['plain', ['connard', 'Gros con', 'Marie-Pute', 'les cons', 'fuck', 'Tom idiot']],
    ['in capitals or with accents', ['CONNARD', 'CoNnArD', 'Enculé', 'mérdé', 'GrosConnard']],
    [
      'with digits and signs',
      ['c0nnard', 'm3rd3', 'sa1ope', 'b1te', '$alope', 'c0nnard75', 'pute2', 'c0n!'],
    ],
    ['spelt out', ['c.o.n', 'p u t e', 'Léa c o n', 'ta gueule', 'fils de pute', 'con nard']],
    ['glued to another', ['grosconnard', 'leconnarddu93', 'salepute', 'groscon', 'tetedebite']],
    ['stretched', ['cooooon', 'pissssse', 'merdeeee']],
    ['with hidden or foreign letters', ['con\u200bnard', 'pu\ufe0fte', 'ｃｏｎ', 'с\u043ennard']],
  ])('refuses a rude word %s', (_, nicknames) => {
    expect(nicknames.filter((nickname) => !hasRudeWord(nickname))).toEqual([]);
  });

  it('leaves to lessons the words that are only unkind as a name', () => {
    expect(
      ['retard', 'bouffon', 'ordures'].map((word) => [isRudeWord(word), hasRudeWord(word)]),
    ).toEqual(Array(3).fill([false, true]));
  });
});
