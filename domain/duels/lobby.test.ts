import { aChild, madeUpBank, madeUpBankFile } from '@/testing/fixtures';
import { SUBJECTS } from '@/types/content';
import { cardOf, cardReplacing, looksTheSame, withoutClass } from './classMember';
import { duelsToClose, lobbyOf, withDuelRound, withoutEndedRounds } from './lobby';
import { pickDuelQuestions } from './duelQuestions';
import { openBank } from '../questions/bank';
import { seededRandom } from '../common/random';

const bank = madeUpBank({ subjects: [...SUBJECTS] });
const lea = aChild({ classCode: 'CLASSE' });
const member = (memberId, nickname) => ({
  classCode: 'CLASSE',
  memberId,
  nickname,
  avatarEquipped: {},
  joinedAt: '2027-01-01T00:00:00Z',
});
const members = [
  member('zoe', 'Zoé'),
  member(lea.id, 'Léa'),
  member('tom', 'Tom'),
  member('elio', 'Élio'),
];
const questionIds = pickDuelQuestions(bank, '2027-01-06', seededRandom(1));
const aDuel = (changes = {}) => ({
  id: 'd1',
  classCode: 'CLASSE',
  fromMemberId: 'tom',
  toMemberId: lea.id,
  questionIds,
  fromScore: null,
  toScore: null,
  status: 'pending',
  createdAt: '2027-01-05T10:00:00Z',
  ...changes,
});

const started = (child, duel) => {
  const [round] = withDuelRound(child, duel, '2027-01-06').unfinished;
  return { ...child, unfinished: [{ ...round, attempts: [{ questionId: questionIds[0] }] }] };
};

describe('a duel’s questions', () => {
  it('are 8 different ones over every subject and every input but typing, rising from level 1 to 3', () => {
    for (let seed = 0; seed < 50; seed++) {
      const questions = pickDuelQuestions(bank, '2027-01-06', seededRandom(seed)).map((id) =>
        bank.questionById.get(id),
      );
      expect(
        ['id', 'subject', 'type'].map(
          (trait) => new Set(questions.map((question) => question[trait])).size,
        ),
      ).toEqual([8, 6, 4]);
      expect(questions.map(({ type }) => type)).not.toContain('type');
      expect(questions.map(({ difficulty }) => difficulty)).toEqual([1, 1, 1, 2, 2, 2, 3, 3]);
    }
  });

  it('come only from what the date has opened', () => {
    const file = madeUpBankFile({ subjects: ['spelling', 'grammar'] });
    file.notions[1].period = 4;
    const staged = openBank(file);
    const subjectsOn = (date) =>
      new Set(
        pickDuelQuestions(staged, date, seededRandom(1)).map(
          (id) => staged.questionById.get(id).subject,
        ),
      );
    expect(subjectsOn('2026-09-10')).toEqual(new Set(['spelling']));
    expect(subjectsOn('2027-06-10')).toEqual(new Set(['spelling', 'grammar']));
  });

  it('differ from one duel to the next', () => {
    expect(pickDuelQuestions(bank, '2027-01-06', seededRandom(2))).not.toEqual(questionIds);
  });
});

describe('the lobby', () => {
  it.each([
    ['play', aDuel({ fromScore: 5 }), lea],
    ['resume', aDuel({ status: 'accepted' }), started(lea, aDuel())],
    ['unsent', aDuel(), { ...lea, unsentScores: [{ duelId: 'd1', score: 0 }] }],
    ['waiting', aDuel({ toScore: 0, status: 'accepted' }), lea],
    ['unplayable', aDuel({ status: 'expired', reason: 'unplayable', toScore: 3 }), lea],
    ['left', aDuel({ status: 'expired', reason: 'left' }), lea],
    ['unplayable', aDuel({ questionIds: [...questionIds.slice(1), 'other'] }), lea],
    ['expired', aDuel({ status: 'expired' }), started(lea, aDuel())],
    ['won', aDuel({ status: 'done', fromScore: 0, toScore: 1 }), lea],
    [
      'lost',
      aDuel({ status: 'done', fromMemberId: lea.id, toMemberId: 'tom', fromScore: 0, toScore: 1 }),
      lea,
    ],
    ['drawn', aDuel({ status: 'done', fromScore: 4, toScore: 4 }), lea],
  ])('tells a duel that stands at %s', (state, duel, child) => {
    const { toPlay, others } = lobbyOf({ members, duels: [duel] }, child, bank);
    expect(
      (['play', 'resume'].includes(state) ? toPlay : others).map((match) => [
        match.state,
        match.rival.nickname,
      ]),
    ).toEqual([[state, 'Tom']]);
  });

  it('closes an unplayed duel that names an unknown or a typed question, and no other', () => {
    const typed = bank.questions.find(({ type }) => type === 'type').id;
    const naming = (id) => ({ id, questionIds: [...questionIds.slice(1), id] });
    const duels = [
      aDuel(),
      aDuel(naming('unknown')),
      aDuel(naming(typed)),
      aDuel({ ...naming('played'), toScore: 4 }),
      aDuel({ ...naming('closed'), status: 'expired', reason: 'unplayable' }),
    ];
    const toClose = duelsToClose(lobbyOf({ members, duels }, lea, bank));
    expect(toClose.map(({ id }) => id)).toEqual(['unknown', typed]);
  });

  it('keeps the duel of a rival who has left, to say so', () => {
    const { others } = lobbyOf({ members, duels: [aDuel({ fromMemberId: 'gone' })] }, lea, bank);
    expect(others).toMatchObject([{ state: 'left', rival: undefined }]);
  });

  it('numbers classmates of one name', () => {
    const namesakes = [member('a', 'Tom'), member(lea.id, 'Léa'), member('b', 'tom')];
    const { classmates } = lobbyOf({ members: namesakes, duels: [] }, lea, bank);
    expect(classmates.map(({ member }) => member.nickname)).toEqual(['Tom (1)', 'tom (2)']);
  });

  it('lists classmates in French order, and bars a challenge only while a duel is open', () => {
    const duels = [
      aDuel(),
      aDuel({ id: 'd2', fromMemberId: 'zoe', status: 'expired' }),
      aDuel({ id: 'd3', fromMemberId: 'gone' }),
    ];
    const { classmates, toPlay } = lobbyOf({ members, duels }, lea, bank);
    expect(classmates.map(({ member: { nickname }, engaged }) => [nickname, engaged])).toEqual([
      ['Élio', false],
      ['Tom', true],
      ['Zoé', false],
    ]);
    expect(toPlay).toHaveLength(1);
  });
});

describe('a duel’s round', () => {
  it('keeps its answers when it is taken up again, and is never played twice', () => {
    for (const child of [
      started(lea, aDuel()),
      { ...lea, unsentScores: [{ duelId: 'd1', score: 0 }] },
    ])
      expect(withDuelRound(child, aDuel(), '2027-01-07')).toBe(child);
    expect(withDuelRound(lea, aDuel({ toScore: 0 }), '2027-01-07')).toBe(lea);
  });

  it('is dropped once the duel has ended, unless it began after the server was asked', () => {
    const child = started(lea, aDuel());
    expect(withoutEndedRounds(child, child, [aDuel()])).toBe(child);
    expect(withoutEndedRounds(child, lea, [])).toBe(child);
    for (const duels of [[], [aDuel({ status: 'expired' })]])
      expect(withoutEndedRounds(child, child, duels).unfinished).toEqual([]);
  });

  it('goes with the class, while the daily challenge stays', () => {
    const child = started(lea, aDuel());
    expect(
      withoutClass({ ...child, unfinished: [...child.unfinished, { mode: 'daily' }] }),
    ).toMatchObject({ classCode: undefined, unfinished: [{ mode: 'daily' }] });
  });
});

describe('a member’s card', () => {
  it('is sent again only when it has changed, and never with a rude nickname', () => {
    const shown = cardOf(lea);
    const cardUpdate = (child) =>
      looksTheSame(cardReplacing(child, shown), shown) ? undefined : cardReplacing(child, shown);
    expect(cardUpdate({ ...lea, coins: 99 })).toBeUndefined();
    expect(cardUpdate({ ...lea, nickname: 'Lili' })).toEqual({ ...shown, nickname: 'Lili' });
    expect(
      cardUpdate({ ...lea, nickname: 'c0nnard', equipped: { ...lea.equipped, hat: 'cap' } }),
    ).toMatchObject({ nickname: 'Léa', avatarEquipped: { hat: 'cap' } });
  });
});
