import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EasyReading, LearningToRead } from '@/components/ui';
import { isLearningToRead } from '@/domain/questions/reading';
import { useBeginnerFont } from '@/hooks/useBeginnerFont';
import { ActiveChild } from '@/hooks/useChild';
import { backToProfiles } from '@/lib/navigation';
import { activeChildOf, useFamily } from '@/store/family';
import { Redirect } from './Redirect';

/**
 * Gives a screen the child who is playing. A screen that is covered, or built ahead of time, keeps
 * the child as it last saw them, so that answers do not redraw it.
 */
export function ChildGuard({ children }: { children: ReactNode }): ReactElement | null {
  const focused = useIsFocused();
  const live = useFamily((family) => (focused ? activeChildOf(family) : undefined));
  const [covered, setCovered] = useState(() => activeChildOf(useFamily.getState()));
  if (live && live !== covered) setCovered(live);
  const stillExists = useFamily(({ children: all }) => all.some(({ id }) => id === covered?.id));
  const child = live ?? (stillExists ? covered : undefined);
  const hasBeginnerFont = useBeginnerFont(!!child && isLearningToRead(child.grade));
  if (focused && !live) return <Redirect to={backToProfiles} />;
  if (!child) return null;
  return (
    <ActiveChild value={child}>
      <EasyReading value={child.easyReading}>
        <LearningToRead value={hasBeginnerFont}>{children}</LearningToRead>
      </EasyReading>
    </ActiveChild>
  );
}
