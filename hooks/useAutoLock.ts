import { useEffect, useEffectEvent, useRef } from 'react';
import { GATE_IDLE_MS } from '@/domain/family/gate';
import { tick } from '@/lib/clock';
import { onBackground } from '@/lib/foreground';

/**
 * While `unlocked`, calls `lock` when the app goes to the background or has been left alone for five
 * minutes. Gives the function to call at each sign of life.
 */
export function useAutoLock(unlocked: boolean, lock: () => void): () => void {
  const lastActive = useRef(0);
  const onLock = useEffectEvent(lock);

  useEffect(() => {
    if (!unlocked) return undefined;
    lastActive.current = tick();

    const timer = setInterval(() => {
      if (tick() - lastActive.current >= GATE_IDLE_MS) onLock();
    }, 1000);
    const stopWatching = onBackground(() => onLock());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [unlocked]);

  return () => {
    lastActive.current = tick();
  };
}
