import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Credentials, SignedIn } from '../types/api';
import { transact } from './database';
import type { Records } from './records';
import { Refusal } from './refusals';
import { sessions, users } from './schema';

/** A school year, so that a child is seldom sent to fetch a parent. */
export const SESSION_DAYS = 365;

/** Argon2id, the library's default, with 19 MiB and two passes. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A token is 256 random bits, so a fast hash is enough to make a stolen table useless. */
const digest = (token: string): string => createHash('sha256').update(token).digest('hex');

export async function openSession(
  { db, now }: Records,
  userId: string,
  token = randomBytes(32).toString('base64url'),
): Promise<SignedIn> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, now())));
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId, expiresAt: addDays(now(), SESSION_DAYS) })
    .onConflictDoNothing();
  return { token, userId };
}

/** The two ways to get a token. */
export interface Doors {
  signUp: (records: Records, credentials: Credentials) => Promise<SignedIn>;
  logIn: (records: Records, credentials: Credentials) => Promise<SignedIn>;
}

export const passwordDoors: Doors = {
  async signUp(records, { email, password }) {
    const passwordHash = await hash(password, ARGON2);
    const [user] = await records.db
      .insert(users)
      .values({ email, passwordHash, createdAt: records.now() })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) throw new Refusal('emailTaken', { field: 'email' });
    return openSession(records, user.id);
  },

  async logIn(records, { email, password }) {
    const [user] = await records.db.select().from(users).where(eq(users.email, email));
    // An unknown email takes as long as a wrong password.
    const right = user
      ? await verify(user.passwordHash, password)
      : await hash(password, ARGON2).then(() => false);
    if (!right) throw new Refusal('wrongCredentials');
    return openSession(records, user.id);
  },
};

export async function ownerOfToken({ db, now }: Records, token: string): Promise<string> {
  const [session] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, digest(token)), gt(sessions.expiresAt, now())));
  if (!session) throw new Refusal('signedOut');
  return session.userId;
}

export async function revokeToken({ db }: Records, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

/** Its tokens, its members and their duels go with it. */
export async function deleteAccount({ db }: Records, userId: string): Promise<void> {
  await transact(db, (tx) => tx.delete(users).where(eq(users.id, userId)));
}
