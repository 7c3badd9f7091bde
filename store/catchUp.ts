import type { Child } from '@/domain/saves';
import { onForegroundChange } from '@/lib/foreground';
import { onReconnect } from '@/lib/network';
import { checkDuels } from './accountDuels';
import { useFamily } from './family';
import { sendRemovals, sendScores } from './outbox';

/** Sends all that waits, then looks at every child's duels. Never rejects. */
export async function catchUp(): Promise<void> {
  await Promise.all([sendRemovals(), sendScores()]);
  await Promise.all(useFamily.getState().children.map(({ id }) => checkDuels(id)));
}

const scoresWaiting = (children: Child[]): number =>
  children.reduce((count, { unsentScores }) => count + unsentScores.length, 0);

/**
 * Catches up now, on each reconnection and on each return to the app, and sends a new score at
 * once. Gives the function that stops.
 */
export function keepCatchingUp(): () => void {
  const stops = [
    onReconnect(() => void catchUp()),
    onForegroundChange((inForeground) => inForeground && void catchUp()),
    useFamily.subscribe((now, before) => {
      if (scoresWaiting(now.children) > scoresWaiting(before.children)) void sendScores();
    }),
  ];
  void catchUp();
  return () => stops.forEach((stop) => stop());
}
