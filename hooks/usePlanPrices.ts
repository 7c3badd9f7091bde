import { useEffect, useState } from 'react';
import { logError } from '@/lib/log';
import { billing } from '@/services/billing';
import type { PlanPrice } from '@/services/billing/contract';

type Prices = PlanPrice[] | 'loading' | 'failed';

async function fetchPrices(): Promise<Prices> {
  try {
    return await billing.getPlans();
  } catch (error) {
    logError('billing.prices', error);
    return 'failed';
  }
}

export function usePlanPrices(): { prices: Prices; reload: () => void } {
  const [prices, setPrices] = useState<Prices>('loading');
  useEffect(() => {
    if (prices === 'loading') void fetchPrices().then(setPrices);
  }, [prices]);
  return { prices, reload: () => setPrices('loading') };
}
