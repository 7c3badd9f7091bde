import { useState } from 'react';
import { lockSecondsLeft, triesLeft } from '@/domain/family/gate';
import { trySecret, type SecretName } from '@/store/parent';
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
  const seconds = useClock(({ now }) => lockSecondsLeft(gate, now));
  const [missed, setMissed] = useState(false);

  async function attempt(typed: string): Promise<void> {
    if (await trySecret(name, typed)) onPass();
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
