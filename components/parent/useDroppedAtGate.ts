import { useContext, useEffect } from 'react';
import { IsConcealed } from '@/components/ui/Concealable';

/** Calls `drop` when the parent gate closes, so that nothing is left waiting behind it. */
export function useDroppedAtGate(drop: () => void): void {
  const gateClosed = useContext(IsConcealed);
  useEffect(() => {
    if (gateClosed) drop();
  }, [gateClosed, drop]);
}
