import { and, desc, eq, gte, inArray, or } from 'drizzle-orm';
import { duelAt, isOpen, OPEN_STATUSES, type Move } from '../domain/duels/duel';
import type { Challenge, Duel } from '../types/api';
import { transact } from './database';
import { actAs, holdMembers } from './members';
import type { Records } from './records';
import { ApiError } from './errors';
import { duels } from './schema';

/** More than the 39 that can be open at once, which are listed first. */
export const DUELS_LISTED = 60;

const storedOpen = inArray(duels.status, OPEN_STATUSES);

const shownAt = ({ reason, createdAt, ...row }: typeof duels.$inferSelect, now: Date): Duel =>
  duelAt({ ...row, ...(reason && { reason }), createdAt: createdAt.toISOString() }, now.getTime());

export async function createDuel(
  { db, now }: Records,
  userId: string,
  challenge: Challenge,
): Promise<Duel> {
  const { classCode, fromMemberId, toMemberId } = challenge;
  const pair = [fromMemberId, toMemberId];
  const challenger = await actAs({ db, now }, userId, fromMemberId);
  if (challenger.classCode !== classCode) throw new ApiError('notYours');

  return transact(db, async (tx) => {
    if (!(await holdMembers(tx, classCode, pair)))
      throw new ApiError('memberNotFound', { field: 'toMemberId' });
    const [last] = await tx
      .select()
      .from(duels)
      .where(
        and(
          eq(duels.classCode, classCode),
          inArray(duels.fromMemberId, pair),
          inArray(duels.toMemberId, pair),
          storedOpen,
        ),
      )
      .for('update');
    if (last && isOpen(shownAt(last, now()))) throw new ApiError('duelOpen');
    if (last) await tx.update(duels).set({ status: 'expired' }).where(eq(duels.id, last.id));
    const [created] = await tx
      .insert(duels)
      .values({ ...challenge, status: 'pending', createdAt: now() })
      .onConflictDoNothing()
      .returning();
    if (!created) throw new ApiError('duelOpen');
    return shownAt(created, now());
  });
}

export async function listDuels(
  { db, now }: Records,
  userId: string,
  memberId: string,
): Promise<Duel[]> {
  const { classCode, joinedAt } = await actAs({ db, now }, userId, memberId);
  const involved = and(
    eq(duels.classCode, classCode),
    // What a child's leaving closed is news for the rival alone, even if the child comes back.
    gte(duels.createdAt, joinedAt),
    or(eq(duels.fromMemberId, memberId), eq(duels.toMemberId, memberId)),
  );
  const rows = await db
    .select()
    .from(duels)
    .where(involved)
    .orderBy(desc(storedOpen), desc(duels.createdAt))
    .limit(DUELS_LISTED);
  return rows.map((row) => shownAt(row, now()));
}

/** Makes a member's move with the duel's row locked, so that two scores sent at once are both kept. */
export async function moveInDuel(
  { db, now }: Records,
  userId: string,
  duelId: string,
  memberId: string,
  move: (duel: Duel) => Move,
): Promise<Duel> {
  const { classCode } = await actAs({ db, now }, userId, memberId);
  return transact(db, async (tx) => {
    const [row] = await tx.select().from(duels).where(eq(duels.id, duelId)).for('update');
    if (!row) throw new ApiError('duelNotFound');
    const after = row.classCode === classCode ? move(shownAt(row, now())) : 'notYours';
    if (typeof after === 'string') throw new ApiError(after);

    const { status, reason, fromScore, toScore } = after;
    await tx.update(duels).set({ status, reason, fromScore, toScore }).where(eq(duels.id, duelId));
    return after;
  });
}
