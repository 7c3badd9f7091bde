import { useEffect, type ReactElement } from 'react';
import { AdCurtain } from '@/components/ads/AdCurtain';
import { sendRemovals } from '@/store/outbox';
import { refreshSubscription } from '@/store/plans';
import { Toasts } from './toast';

/** What runs beside every screen, once the first one is painted. */
export function Background(): ReactElement {
  useEffect(() => {
    void refreshSubscription();
    void sendRemovals();
  }, []);
  return (
    <>
      <Toasts />
      <AdCurtain />
    </>
  );
}
