import { aChild, madeUpBank } from '@/testing/fixtures';
import { SUBJECTS } from '@/types/content';
import { cardOf, cardUpdate, withoutClass } from './classMember';
import { boardOf, withDuelRound, withoutEndedRounds } from './duelBoard';
import { pickDuelQuestions } from './duelQuestions';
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
const questionIds = pickDuelQuestions(bank, seededRandom(1));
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
  it('are 8 different ones over every subject and input type, rising from level 1 to 3', () => {
    for (let seed = 0; seed < 50; seed++) {
      const questions = pickDuelQuestions(bank, seededRandom(seed)).map((id) =>
        bank.questionById.get(id),
      );
      expect(
        ['id', 'subject', 'type'].map(
          (trait) => new Set(questions.map((question) => question[trait])).size,
        ),
      ).toEqual([8, 6, 5]);
      expect(questions.map(({ difficulty }) => difficulty)).toEqual([1, 1, 1, 2, 2, 2, 3, 3]);
    }
  });

  it('differ from one duel to the next', () => {
    expect(pickDuelQuestions(bank, seededRandom(2))).not.toEqual(questionIds);
  });
});

describe('the board', () => {
  it.each([
    ['play', aDuel({ fromScore: 5 }), lea],
    ['resume', aDuel({ status: 'accepted' }), started(lea, aDuel())],
    ['unsent', aDuel(), { ...lea, unsentScores: [{ duelId: 'd1', score: 0 }] }],
    ['waiting', aDuel({ toScore: 0, status: 'accepted' }), lea],
    ['otherGrade', aDuel({ questionIds: [...questionIds.slice(1), 'other'] }), lea],
    ['expired', aDuel({ status: 'expired' }), started(lea, aDuel())],
    ['won', aDuel({ status: 'done', fromScore: 0, toScore: 1 }), lea],
    [
      'lost',
      aDuel({ status: 'done', fromMemberId: lea.id, toMemberId: 'tom', fromScore: 0, toScore: 1 }),
      lea,
    ],
    ['drawn', aDuel({ status: 'done', fromScore: 4, toScore: 4 }), lea],
  ])('tells a duel that stands at %s', (standing, duel, child) => {
    const { toPlay, others } = boardOf({ members, duels: [duel] }, child, bank);
    expect(
      (['play', 'resume'].includes(standing) ? toPlay : others).map((match) => [
        match.standing,
        match.rival.nickname,
      ]),
    ).toEqual([[standing, 'Tom']]);
  });

  it('lists classmates in French order, and bars a challenge only while a duel is open', () => {
    const duels = [
      aDuel(),
      aDuel({ id: 'd2', fromMemberId: 'zoe', status: 'expired' }),
      aDuel({ id: 'd3', fromMemberId: 'gone' }),
    ];
    const { classmates, toPlay } = boardOf({ members, duels }, lea, bank);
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
    expect(cardUpdate({ ...lea, coins: 99 }, shown)).toBeUndefined();
    expect(cardUpdate({ ...lea, nickname: 'Lili' }, shown)).toEqual({ ...shown, nickname: 'Lili' });
    expect(
      cardUpdate({ ...lea, nickname: 'c0nnard', equipped: { ...lea.equipped, hat: 'cap' } }, shown),
    ).toMatchObject({ nickname: 'Léa', avatarEquipped: { hat: 'cap' } });
  });
});
