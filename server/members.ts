import { millisecondsInDay } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, inArray, notInArray, or, type SQL } from 'drizzle-orm';
import { CLASS_SIZE, MEMBERS_PER_ACCOUNT } from '../domain/duels/classCode';
import { DUEL_HOURS, OPEN_STATUSES } from '../domain/duels/duel';
import type { ClassMember, MemberCard } from '../types/api';
import { transact, type Db } from './database';
import { digest } from './digest';
import type { Records } from './records';
import { ApiError } from './errors';
import { classes, duels, members } from './schema';

type MemberRow = typeof members.$inferSelect;
type Condition = SQL | undefined;

/** Never the owning account. */
const shown = (row: MemberRow): ClassMember => ({
  classCode: row.classCode,
  memberId: row.memberId,
  nickname: row.nickname,
  avatarEquipped: row.avatarEquipped,
  joinedAt: row.joinedAt.toISOString(),
});

const inClass = (code: string, memberId: string): Condition =>
  and(eq(members.classCode, code), eq(members.memberId, memberId));

const ofAccount = (userId: string, memberId: string): Condition =>
  and(eq(members.userId, userId), eq(members.memberId, memberId));

const membersWhere = (db: Db, condition: Condition): Promise<MemberRow[]> =>
  db.select().from(members).where(condition).orderBy(members.joinedAt, members.memberId);

export const hasMemberIn = async (db: Db, userId: string, code: string): Promise<boolean> =>
  (await db.$count(members, and(eq(members.classCode, code), eq(members.userId, userId)))) > 0;

/** Says whether all are in the class, and keeps them from leaving until the transaction ends. */
export async function holdMembers(tx: Db, code: string, memberIds: string[]): Promise<boolean> {
  const held = await tx
    .select({ memberId: members.memberId })
    .from(members)
    .where(and(eq(members.classCode, code), inArray(members.memberId, memberIds)))
    .for('key share');
  return held.length === memberIds.length;
}

/** One of this account's members, noted as active. Anyone else's is refused, and so is an unknown one. */
export async function actAs(
  { db, now }: Records,
  userId: string,
  memberId: string,
): Promise<MemberRow> {
  const [member] = await db.select().from(members).where(ofAccount(userId, memberId));
  if (!member) throw new ApiError('notYours');
  if (now().getTime() - member.activeAt.getTime() >= millisecondsInDay)
    await db.update(members).set({ activeAt: now() }).where(ofAccount(userId, memberId));
  return member;
}

/**
 * Every way out of a class, to call in a transaction. A member's ended duels go with it. Its open
 * ones are closed and lose their scores, and stay only to tell the rival why.
 */
export async function dismissMembers({ db, now }: Records, condition: Condition): Promise<void> {
  for (const { classCode, memberId } of await db.delete(members).where(condition).returning()) {
    const theirs = and(
      eq(duels.classCode, classCode),
      or(eq(duels.fromMemberId, memberId), eq(duels.toMemberId, memberId)),
    );
    const open = and(
      inArray(duels.status, OPEN_STATUSES),
      gt(duels.createdAt, subHours(now(), DUEL_HOURS)),
    );
    const closed = await db
      .update(duels)
      .set({ status: 'expired', reason: 'left', fromScore: null, toScore: null })
      .where(and(theirs, open))
      .returning({ id: duels.id });
    const closedIds = closed.map(({ id }) => id);
    await db.delete(duels).where(and(theirs, notInArray(duels.id, closedIds)));
  }
}

function requireSeat(classmates: MemberRow[], userId: string, memberId: string): void {
  if (classmates.some((member) => member.memberId === memberId)) throw new ApiError('notYours');
  if (classmates.filter((member) => member.userId === userId).length >= MEMBERS_PER_ACCOUNT)
    throw new ApiError('tooManyMembers');
  if (classmates.length >= CLASS_SIZE) throw new ApiError('classFull');
}

/** Joining again updates the member. Joining another class leaves the first. */
export function joinClass(
  { db, now }: Records,
  userId: string,
  classCode: string,
  { leaveToken, ...card }: MemberCard & { leaveToken?: string },
): Promise<ClassMember> {
  const own = ofAccount(userId, card.memberId);
  const details = { ...card, activeAt: now(), leaveTokenHash: leaveToken && digest(leaveToken) };

  return transact(db, async (tx) => {
    // Joins to one class take turns, so that the last seat is given once.
    const [joined] = await tx
      .select()
      .from(classes)
      .where(eq(classes.code, classCode))
      .for('no key update');
    if (!joined) throw new ApiError('codeNotFound');

    const [updated] = await tx
      .update(members)
      .set(details)
      .where(and(own, eq(members.classCode, classCode)))
      .returning();
    if (updated) return shown(updated);

    if (joined.closed) throw new ApiError('classClosed');
    requireSeat(await membersWhere(tx, eq(members.classCode, classCode)), userId, card.memberId);
    await dismissMembers({ db: tx, now }, own);
    const [added] = await tx
      .insert(members)
      .values({ ...details, classCode, userId, joinedAt: now() })
      .returning();
    return shown(added);
  });
}

export async function listMembers(
  { db }: Records,
  userId: string,
  code: string,
): Promise<ClassMember[]> {
  const rows = await membersWhere(db, eq(members.classCode, code));
  if (!rows.some((member) => member.userId === userId)) throw new ApiError('notYours');
  return rows.map(shown);
}

export const membersOf = async ({ db }: Records, userId: string): Promise<ClassMember[]> =>
  (await membersWhere(db, eq(members.userId, userId))).map(shown);

/** Removing a member that is already gone succeeds, so that a queued removal can be sent twice. */
function removeIfAllowed({ db, now }: Records, member: Condition, allowed: SQL): Promise<void> {
  return transact(db, async (tx) => {
    await dismissMembers({ db: tx, now }, and(member, allowed));
    if ((await tx.$count(members, member)) > 0) throw new ApiError('notYours');
  });
}

export const removeMember = (
  records: Records,
  userId: string,
  code: string,
  memberId: string,
): Promise<void> => removeIfAllowed(records, inClass(code, memberId), eq(members.userId, userId));

export const leaveWithToken = (
  records: Records,
  leaveToken: string,
  code: string,
  memberId: string,
): Promise<void> =>
  removeIfAllowed(records, inClass(code, memberId), eq(members.leaveTokenHash, digest(leaveToken)));
