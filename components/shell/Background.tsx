import { useEffect, type ReactElement } from 'react';
import { AdCurtain } from '@/components/ads/AdCurtain';
import { refreshSubscription } from '@/store/plans';

/** What runs beside every screen, once the first one is painted. */
export function Background(): ReactElement {
  useEffect(() => void refreshSubscription(), []);
  return <AdCurtain />;
}
