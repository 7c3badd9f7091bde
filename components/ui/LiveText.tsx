import { useState, type ReactElement } from 'react';
import { Txt, type TxtProps } from './Txt';
import { useAnnouncement } from './useAnnouncement';

/** Text that a screen reader says again when it changes. On `Text`, `aria-live` works in browsers only. */
export function LiveText({ children, ...rest }: TxtProps & { children: string }): ReactElement {
  const [first] = useState(children);
  const [changed, setChanged] = useState(false);
  if (!changed && children !== first) setChanged(true);
  useAnnouncement(changed ? children : undefined);
  return (
    <Txt aria-live="polite" {...rest}>
      {children}
    </Txt>
  );
}
