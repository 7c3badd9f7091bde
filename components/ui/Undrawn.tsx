import { Suspense, use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

const NEVER = new Promise<null>(() => {});

const WaitsForever = (): null => use(NEVER);

function Done({ onDone }: { onDone: () => void }): null {
  const tell = useEffectEvent(onDone);
  useEffect(() => tell(), []);
  return null;
}

/**
 * Has React render its content and throw the result away, since a suspended tree is never committed:
 * nothing of it is seen or heard, and none of its effects runs.
 */
export function Undrawn({
  onDone,
  children,
}: {
  onDone: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Suspense fallback={<Done onDone={onDone} />}>
      {children}
      <WaitsForever />
    </Suspense>
  );
}
