import type { ReactElement } from 'react';
import { Txt } from './Txt';

/** A centred title, and the few words under it. */
export function Headline({ title, body }: { title: string; body?: string }): ReactElement {
  return (
    <>
      <Txt kind="title" role="heading" centered>
        {title}
      </Txt>
      {body ? (
        <Txt kind="reading" color="soft" centered>
          {body}
        </Txt>
      ) : null}
    </>
  );
}
