import type { Duel } from '../../types/api';
import { accepted, aClass, parentWith, pupilWith, type Pupil } from './client';
import { startProcess } from './process';

/** Every pair of a class, once. */
export const pairsOf = (pupils: Pupil[]): [Pupil, Pupil][] =>
  pupils.flatMap((from, i) =>
    pupils.slice(i + 1).map((to): [Pupil, Pupil] => (i % 2 ? [from, to] : [to, from])),
  );

export interface KillReport {
  acknowledged: number;
  /** Scores that were on their way, or still to be sent, when the server died. */
  cutOff: number;
  lost: number;
}

/** Has a class send all its scores at once, kills the server with SIGKILL partway, restarts it, and looks for each acknowledged score. */
export async function killMidRush(
  storage: Record<string, string>,
  size: number,
  share: number,
): Promise<KillReport> {
  const first = await startProcess(storage);
  const scores = new Map<Pupil, { id: string; score: number }[]>();
  const acknowledged: { pupil: Pupil; id: string; score: number }[] = [];
  try {
    const { pupils } = await aClass(first.send, size);
    for (const [i, [from, to]] of pairsOf(pupils).entries()) {
      const { id } = await accepted(from.challenge(to));
      [from, to].forEach((pupil, side) =>
        scores.set(pupil, [...(scores.get(pupil) ?? []), { id, score: (i + side) % 9 }]),
      );
    }
    await Promise.allSettled(
      pupils.map(async (pupil) => {
        for (const { id, score } of scores.get(pupil)!) {
          await accepted(pupil.score({ id }, score));
          if (acknowledged.push({ pupil, id, score }) === Math.round(size * (size - 1) * share))
            void first.stop('SIGKILL');
        }
      }),
    );
  } finally {
    await first.stop('SIGKILL');
  }

  const second = await startProcess(storage);
  try {
    const stored = new Map<Pupil, Duel[]>();
    for (const pupil of scores.keys())
      stored.set(
        pupil,
        await accepted(
          pupilWith(parentWith(second.send, pupil.parent), pupil.classCode, pupil.memberId).duels(),
        ),
      );
    const lost = acknowledged.filter(
      ({ pupil, id, score }) =>
        !stored
          .get(pupil)!
          .some(
            (duel) =>
              duel.id === id &&
              (duel.fromMemberId === pupil.memberId ? duel.fromScore : duel.toScore) === score,
          ),
    );
    return {
      acknowledged: acknowledged.length,
      cutOff: size * (size - 1) - acknowledged.length,
      lost: lost.length,
    };
  } finally {
    await second.stop('SIGTERM');
  }
}
