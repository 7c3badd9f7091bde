import type { ReactElement } from 'react';
import { ProfilePicker } from '@/components/profiles/ProfilePicker';
import { FirstLaunch } from '@/components/setup/FirstLaunch';
import { useFamily } from '@/store/family';

export { CrashScreen as ErrorBoundary } from '@/components/shell/Mishaps';

export default function Entrance(): ReactElement {
  return useFamily((family) => !!family.device) ? <ProfilePicker /> : <FirstLaunch />;
}
