import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { CLASS_SIZE, drawClassCode } from '../domain/duels/classCode';
import { hasRudeWord } from '../domain/family/rudeWords';
import type { ClassMember, MemberCard } from '../types/api';
import { transact, type Db } from './database';
import type { Records } from './records';
import { Refusal } from './refusals';
import { classes, members } from './schema';

const secureRandom = (): number => randomInt(2 ** 47) / 2 ** 47;

/** Never the owning account. */
const shown = ({
  classCode,
  memberId,
  nickname,
  avatarEquipped,
  joinedAt,
}: typeof members.$inferSelect): ClassMember => ({
  classCode,
  memberId,
  nickname,
  avatarEquipped,
  joinedAt: joinedAt.toISOString(),
});

export async function createClass(records: Records, userId: string): Promise<string> {
  const code = drawClassCode(secureRandom);
  if (hasRudeWord(code)) return createClass(records, userId);
  const [created] = await records.db
    .insert(classes)
    .values({ code, createdBy: userId, createdAt: records.now() })
    .onConflictDoNothing()
    .returning();
  return created ? code : createClass(records, userId);
}

export async function requireClass(db: Db, code: string): Promise<void> {
  if ((await db.$count(classes, eq(classes.code, code))) === 0) throw new Refusal('codeNotFound');
}

export const hasMemberIn = async (db: Db, userId: string, code: string): Promise<boolean> =>
  (await db.$count(members, and(eq(members.classCode, code), eq(members.userId, userId)))) > 0;

export const isMember = async (db: Db, code: string, memberId: string): Promise<boolean> =>
  (await db.$count(members, and(eq(members.classCode, code), eq(members.memberId, memberId)))) > 0;

/** The class of one of this account's members. Anyone else's member is refused, and so is an unknown one. */
export async function classOfOwn(db: Db, userId: string, memberId: string): Promise<string> {
  const [own] = await db
    .select({ code: members.classCode })
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.memberId, memberId)));
  if (!own) throw new Refusal('notYours');
  return own.code;
}

/** Joining again updates the member. Joining another class leaves the first. */
export function joinClass(
  { db, now }: Records,
  userId: string,
  classCode: string,
  card: MemberCard,
): Promise<ClassMember> {
  return transact(db, async (tx) => {
    // Joins to one class take turns, so that the last seat is given once.
    await tx.select().from(classes).where(eq(classes.code, classCode)).for('no key update');
    const own = and(eq(members.userId, userId), eq(members.memberId, card.memberId));
    const [updated] = await tx
      .update(members)
      .set({ nickname: card.nickname, avatarEquipped: card.avatarEquipped })
      .where(and(own, eq(members.classCode, classCode)))
      .returning();
    if (updated) return shown(updated);
    if (await isMember(tx, classCode, card.memberId)) throw new Refusal('notYours');
    if ((await tx.$count(members, eq(members.classCode, classCode))) >= CLASS_SIZE)
      throw new Refusal('classFull');
    await tx.delete(members).where(own);
    const [added] = await tx
      .insert(members)
      .values({ ...card, classCode, userId, joinedAt: now() })
      .returning();
    return shown(added);
  });
}

export async function listMembers(
  { db }: Records,
  userId: string,
  code: string,
): Promise<ClassMember[]> {
  const rows = await db
    .select()
    .from(members)
    .where(eq(members.classCode, code))
    .orderBy(members.joinedAt, members.memberId);
  if (!rows.some((member) => member.userId === userId)) throw new Refusal('notYours');
  return rows.map(shown);
}

/** The member's duels go with it. Removing one that is already gone succeeds, so that a queued removal can be sent twice. */
export function removeMember(
  { db }: Records,
  userId: string,
  code: string,
  memberId: string,
): Promise<void> {
  return transact(db, async (tx) => {
    await tx
      .delete(members)
      .where(
        and(
          eq(members.classCode, code),
          eq(members.memberId, memberId),
          eq(members.userId, userId),
        ),
      );
    if (await isMember(tx, code, memberId)) throw new Refusal('notYours');
  });
}
