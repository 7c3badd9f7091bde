import { roundsLeft } from '@/domain/family/access';
import { useChild, useDevice } from './useChild';
import { useClock } from './useClock';

/** True once the child has played the free tier's rounds for today. */
export function useAtLimit(): boolean {
  const child = useChild();
  const device = useDevice();
  return useClock((moment) => roundsLeft(child, device, moment) === 0);
}
