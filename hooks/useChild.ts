import { createContext, useContext } from 'react';
import type { Child, Device } from '@/domain/saves';
import { useFamily } from '@/store/family';

/** Provided by the screens' guard, so that a screen below it always has a child. */
export const ActiveChild = createContext<Child | null>(null);

export const useChild = (): Child => useContext(ActiveChild)!;

/** For screens that exist only after the first launch. */
export const useDevice = (): Device => useFamily((family) => family.device!);
