import { useEffect, type ReactElement } from 'react';
import { AdCurtain } from '@/components/ads/AdCurtain';
import { Rehearsal } from '@/components/play/Rehearsal';
import { useCatchUp } from '@/hooks/useCatchUp';
import { followStore } from '@/store/plans';
import { Toasts } from './toast';

/** What runs beside every screen, once the first one is painted. */
export function Background(): ReactElement {
  useCatchUp();
  useEffect(() => followStore(), []);
  return (
    <>
      <Toasts />
      <AdCurtain />
      <Rehearsal />
    </>
  );
}
