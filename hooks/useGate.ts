import { useEffect, useRef, useState } from 'react';
import { triesLeft } from '@/domain/family/gate';
import { onBackground } from '@/lib/foreground';
import { secondsLocked, trySecret, type SecretName } from '@/store/parent';
import { useDevice } from './useChild';
import { useClock } from './useClock';
import { useWording } from './useWording';

interface Gate {
  locked: boolean;
  /** Why the last try failed, or how long the lock has to run. */
  message?: string;
  attempt: (typed: string) => Promise<void>;
}

export function useGate(name: SecretName, onPass: () => void): Gate {
  const t = useWording();
  const { gate } = useDevice();
  const seconds = useClock(() => secondsLocked(gate));
  const [missed, setMissed] = useState(false);

  // Checking takes a moment. If the prompt closes or the app leaves meanwhile, nothing follows.
  const interruptions = useRef(0);
  useEffect(() => {
    const interrupt = (): void => {
      interruptions.current += 1;
    };
    const stopWatching = onBackground(interrupt);
    return () => {
      stopWatching();
      interrupt();
    };
  }, []);

  async function attempt(typed: string): Promise<void> {
    const before = interruptions.current;
    const right = await trySecret(name, typed);
    if (interruptions.current !== before) return;
    if (right) onPass();
    else setMissed(true);
  }

  const wrong =
    missed && gate.wrongTries > 0
      ? t(name === 'parentCodeHash' ? 'parent.wrongCode' : 'parent.wrongKey', {
          count: triesLeft(gate),
        })
      : undefined;
  return {
    locked: seconds > 0,
    message: seconds > 0 ? t('parent.locked', { count: seconds }) : wrong,
    attempt,
  };
}
