import { createElement, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Waiting } from '@/components/shell/Waiting';
import { useLoad } from '@/hooks/useLoaded';

type Screens = typeof import('./screens');

export const useScreens = create<Screens | null>(() => null);

/** Everything but the first screens is one file, with its heavy libraries, fetched right after the first paint. */
export const loadScreens = (): Promise<void> =>
  import('./screens').then((screens) => useScreens.setState(screens, true));

function Deferred({ name }: { name: keyof Screens }): ReactElement {
  const screens = useScreens();
  useLoad(!!screens, loadScreens);
  return screens ? createElement(screens[name]) : <Waiting />;
}

/**
 * A route from that file. `React.lazy` would not do: it suspends once even when the file is there,
 * which React stretches to 300 ms, and it keeps a failed download for good.
 */
export function deferred(name: keyof Screens): ComponentType {
  return function DeferredRoute(): ReactElement {
    return <Deferred name={name} />;
  };
}
