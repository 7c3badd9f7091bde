import { randomInt } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { drawClassCode } from '../domain/duels/classCode';
import { hasRudeWord } from '../domain/family/rudeWords';
import type { OwnClass } from '../types/api';
import { transact, type Db } from './database';
import type { Records } from './records';
import { ApiError } from './errors';
import { classes } from './schema';

const secureRandom = (): number => randomInt(2 ** 47) / 2 ** 47;

const shown = ({ code, closed, createdAt }: typeof classes.$inferSelect): OwnClass => ({
  code,
  closed,
  createdAt: createdAt.toISOString(),
});

/** Someone else's class and an unknown one are refused alike, so that codes cannot be tried here. */
const ownClass = (userId: string, code: string): SQL | undefined =>
  and(eq(classes.code, code), eq(classes.createdBy, userId));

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
  if ((await db.$count(classes, eq(classes.code, code))) === 0) throw new ApiError('codeNotFound');
}

export async function classesCreatedBy({ db }: Records, userId: string): Promise<OwnClass[]> {
  const rows = await db
    .select()
    .from(classes)
    .where(eq(classes.createdBy, userId))
    .orderBy(classes.createdAt, classes.code);
  return rows.map(shown);
}

export async function setClosed(
  { db }: Records,
  userId: string,
  code: string,
  closed: boolean,
): Promise<OwnClass> {
  const [row] = await db.update(classes).set({ closed }).where(ownClass(userId, code)).returning();
  if (!row) throw new ApiError('notYours');
  return shown(row);
}

/** Its members and duels go with it. */
export async function deleteClass({ db }: Records, userId: string, code: string): Promise<void> {
  const deleted = await transact(db, (tx) =>
    tx.delete(classes).where(ownClass(userId, code)).returning(),
  );
  if (deleted.length === 0) throw new ApiError('notYours');
}
