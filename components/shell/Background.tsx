import { useEffect, type ReactElement } from 'react';
import { AdCurtain } from '@/components/ads/AdCurtain';
import { useCatchUp } from '@/hooks/useCatchUp';
import { useRehearsal } from '@/hooks/useRehearsal';
import { followStore } from '@/store/plans';
import { Toasts } from './toast';

/** What runs beside every screen, once the first one is painted. */
export function Background(): ReactElement {
  useCatchUp();
  useRehearsal();
  useEffect(() => followStore(), []);
  return (
    <>
      <Toasts />
      <AdCurtain />
    </>
  );
}
