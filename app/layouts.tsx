import type { ReactElement } from 'react';
import { ChildGuard } from '@/components/shell/ChildGuard';
import { CrashBoundary } from '@/components/shell/CrashBoundary';

interface LayoutProps {
  children: ReactElement;
}

/** Around every screen, so that a crash takes down that screen alone. */
export const screenLayout = ({ children }: LayoutProps): ReactElement => (
  <CrashBoundary>{children}</CrashBoundary>
);

/** Around the screens that belong to the child who is playing. */
export const childLayout = ({ children }: LayoutProps): ReactElement => (
  <CrashBoundary>
    <ChildGuard>{children}</ChildGuard>
  </CrashBoundary>
);
