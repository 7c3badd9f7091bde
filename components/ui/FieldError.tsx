import type { ReactElement } from 'react';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  return error ? (
    <Txt role="alert" color="bad">
      {error}
    </Txt>
  ) : null;
}
