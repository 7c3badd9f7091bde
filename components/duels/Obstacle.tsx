import type { ReactElement, ReactNode } from 'react';
import { Message, Notice } from '@/components/ui';
import { useChild } from '@/hooks/useChild';
import { isOutOfClass } from '@/hooks/useClass';
import { useWording } from '@/hooks/useWording';
import type { Failure } from '@/lib/http';

const PICTURES = {
  noConnection: '📡',
  noClass: '🏫',
  signedOut: '🔑',
  outOfClass: '🏫',
  broken: '🛠️',
  alone: '👋',
};

export type ObstacleKind = keyof typeof PICTURES;

export function obstacleFor(failure: Failure): ObstacleKind {
  if (failure === 'unreachable' || failure === 'noServer') return 'noConnection';
  if (failure === 'signedOut') return 'signedOut';
  return isOutOfClass(failure) ? 'outOfClass' : 'broken';
}

/** Why the child cannot duel just now, and what to do about it. */
export function Obstacle({
  kind,
  children,
}: {
  kind: ObstacleKind;
  children?: ReactNode;
}): ReactElement {
  const t = useWording();
  const scoreWaits = useChild().unsentScores.length > 0 && kind !== 'outOfClass';
  return (
    <>
      <Message
        picture={PICTURES[kind]}
        title={t(`duels.obstacles.${kind}.title`)}
        body={t(`duels.obstacles.${kind}.body`)}
      />
      {scoreWaits && <Notice>{t('duels.scoreKept')}</Notice>}
      {children}
    </>
  );
}
