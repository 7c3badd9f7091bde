import { millisecondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { lte } from 'drizzle-orm';
import { KEPT_DAYS } from '../domain/duels/retention';
import { transact } from './database';
import { dismissMembers } from './members';
import type { Records } from './records';
import { duels, members, sessions } from './schema';

/** Erases all that has outlived its period. */
export async function purge({ db, now }: Records): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
  await db.delete(duels).where(lte(duels.createdAt, subDays(now(), KEPT_DAYS.duel)));
  await transact(db, (tx) =>
    dismissMembers({ db: tx, now }, lte(members.activeAt, subDays(now(), KEPT_DAYS.idleMember))),
  );
}

/** Purges now, then every hour. Gives the function that stops, once any purge under way has ended. */
export async function startPurging(
  records: Records,
  onError: (error: Error) => void,
): Promise<() => Promise<void>> {
  let latest = purge(records).catch(onError);
  await latest;
  const timer = setInterval(() => {
    latest = purge(records).catch(onError);
  }, millisecondsInHour).unref();

  return () => {
    clearInterval(timer);
    return latest;
  };
}
