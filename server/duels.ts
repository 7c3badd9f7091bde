import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { duelAt, isOpen, type Move } from '../domain/duels/duel';
import type { Challenge, Duel } from '../types/api';
import { classOfOwn, isMember } from './classes';
import { transact } from './database';
import type { Records } from './records';
import { Refusal } from './refusals';
import { duels } from './schema';

/** More than the 39 that can be open at once, which are listed first. */
export const DUELS_LISTED = 60;

const storedOpen = inArray(duels.status, ['pending', 'accepted']);

const shownAt = (row: typeof duels.$inferSelect, now: Date): Duel =>
  duelAt({ ...row, createdAt: row.createdAt.toISOString() }, now.getTime());

export function createDuel(
  { db, now }: Records,
  userId: string,
  challenge: Challenge,
): Promise<Duel> {
  const { classCode, fromMemberId, toMemberId } = challenge;
  const pair = [fromMemberId, toMemberId];
  return transact(db, async (tx) => {
    if ((await classOfOwn(tx, userId, fromMemberId)) !== classCode) throw new Refusal('notYours');
    if (!(await isMember(tx, classCode, toMemberId)))
      throw new Refusal('memberNotFound', { field: 'toMemberId' });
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
    if (last && isOpen(shownAt(last, now()))) throw new Refusal('duelOpen');
    if (last) await tx.update(duels).set({ status: 'expired' }).where(eq(duels.id, last.id));
    const [created] = await tx
      .insert(duels)
      .values({ ...challenge, status: 'pending', createdAt: now() })
      .onConflictDoNothing()
      .returning();
    if (!created) throw new Refusal('duelOpen');
    return shownAt(created, now());
  });
}

export async function listDuels(
  { db, now }: Records,
  userId: string,
  memberId: string,
): Promise<Duel[]> {
  const classCode = await classOfOwn(db, userId, memberId);
  const involved = and(
    eq(duels.classCode, classCode),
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
export function moveInDuel(
  { db, now }: Records,
  userId: string,
  duelId: string,
  memberId: string,
  move: (duel: Duel) => Move,
): Promise<Duel> {
  return transact(db, async (tx) => {
    const classCode = await classOfOwn(tx, userId, memberId);
    const [row] = await tx.select().from(duels).where(eq(duels.id, duelId)).for('update');
    if (!row) throw new Refusal('duelNotFound');
    const after = row.classCode === classCode ? move(shownAt(row, now())) : 'notYours';
    if (typeof after === 'string') throw new Refusal(after);
    await tx
      .update(duels)
      .set({ status: after.status, fromScore: after.fromScore, toScore: after.toScore })
      .where(eq(duels.id, duelId));
    return after;
  });
}
