import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';
import { KEPT_DAYS } from '../domain/duels/retention';
import type { Account, Credentials, SignedIn } from '../types/api';
import { classesCreatedBy } from './classes';
import { transact } from './database';
import { digest } from './digest';
import { dismissMembers, membersOf } from './members';
import type { Records } from './records';
import { ApiError } from './errors';
import { members, sessions, users } from './schema';

/** Argon2id, the library's default, with 19 MiB and two passes. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export async function openSession(
  { db, now }: Records,
  userId: string,
  token = randomBytes(32).toString('base64url'),
): Promise<SignedIn> {
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId, expiresAt: addDays(now(), KEPT_DAYS.session) })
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
    return transact(records.db, async (db) => {
      const [user] = await db
        .insert(users)
        .values({ email, passwordHash, createdAt: records.now() })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (!user) throw new ApiError('emailTaken', { field: 'email' });
      return openSession({ ...records, db }, user.id);
    });
  },

  async logIn(records, { email, password }) {
    const [user] = await records.db.select().from(users).where(eq(users.email, email));
    // An unknown email takes as long as a wrong password.
    const right = user
      ? await verify(user.passwordHash, password)
      : await hash(password, ARGON2).then(() => false);
    if (!right) throw new ApiError('wrongCredentials');
    return openSession(records, user.id);
  },
};

export async function ownerOfToken({ db, now }: Records, token: string): Promise<string> {
  const [session] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, digest(token)), gt(sessions.expiresAt, now())));
  if (!session) throw new ApiError('signedOut');
  return session.userId;
}

export async function revokeToken({ db }: Records, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

export async function requireAccount({ db }: Records, userId: string): Promise<{ email: string }> {
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('accountNotFound');
  return user;
}

export async function describeAccount(records: Records, userId: string): Promise<Account> {
  return {
    ...(await requireAccount(records, userId)),
    members: await membersOf(records, userId),
    classes: await classesCreatedBy(records, userId),
  };
}

/** Its tokens and its members go with it. */
export function deleteAccount(records: Records, userId: string): Promise<void> {
  return transact(records.db, async (db) => {
    await dismissMembers({ ...records, db }, eq(members.userId, userId));
    await db.delete(users).where(eq(users.id, userId));
  });
}
