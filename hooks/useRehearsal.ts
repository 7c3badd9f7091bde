import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { activeChildOf, useFamily } from '@/store/family';
import { useLibrary } from '@/store/library';
import { scenesToRehearse, usePlay, type Scene } from '@/store/play';

const NONE: Scene[] = [];

/**
 * Deals the scenes to rehearse one at a time, as soon as the child's bank and history are there.
 * Each is a transition, so it gives way to a tap, and a real round ends the rehearsal.
 */
export function useRehearsal(): { scene?: Scene; next: () => void } {
  const id = useFamily((family) => activeChildOf(family)?.id);
  const grade = useFamily((family) => activeChildOf(family)?.grade);
  const ready = useLibrary(
    ({ banks, histories }) => !!(id && grade && banks[grade] && histories[id]),
  );
  const [scenes, setScenes] = useState(NONE);

  useEffect(() => {
    if (!ready) return undefined;
    return afterPaint(() => startTransition(() => setScenes(scenesToRehearse())));
  }, [ready, id, grade]);
  useEffect(() => usePlay.subscribe(() => setScenes(NONE)), []);

  return {
    scene: scenes[0],
    next: () => startTransition(() => setScenes((left) => left.slice(1))),
  };
}
