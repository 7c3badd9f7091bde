import { useEffect } from 'react';
import { navigation } from '@/lib/navigation';
import { checkDuels } from '@/store/accountDuels';
import { keepCatchingUp } from '@/store/catchUp';
import { useFamily } from '@/store/family';
import { followDate } from '@/store/library';
import { useToday } from './useClock';

function checkDuelsIfHome(): void {
  const childId = useFamily.getState().device?.activeChildId;
  if (childId && navigation.getCurrentRoute()?.name === 'Home') void checkDuels(childId);
}

/** Keeps the saves in step with the server and the date, whichever screen is in view. */
export function useCatchUp(): void {
  const today = useToday();
  useEffect(() => followDate(), [today]);
  useEffect(() => keepCatchingUp(), []);
  useEffect(() => navigation.addListener('state', checkDuelsIfHome), []);
}
