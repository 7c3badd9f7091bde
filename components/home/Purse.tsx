import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

export const Purse = ({ coins }: { coins: number }): ReactElement => (
  <Pill
    testID="coins"
    tone="warm"
    icon="disc"
    label={String(coins)}
    spoken={useWording()('common.coins', { count: coins })}
  />
);
