import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';
import { useLoad } from '@/hooks/useLoaded';
import { Waiting } from './Waiting';

type Screens = typeof import('../screens');

export const useScreens = create<Screens | null>(() => null);

/** Everything but the first screens is one file, with its heavy libraries, fetched right after the first paint. */
export const loadScreens = (): Promise<void> =>
  import('../screens').then((screens) => useScreens.setState(screens, true));

export function deferred(name: keyof Screens): ComponentType {
  return function Deferred(): ReactElement {
    const Loaded = useScreens((screens) => screens?.[name]);
    useLoad(!!Loaded, loadScreens);
    return Loaded ? <Loaded /> : <Waiting />;
  };
}
