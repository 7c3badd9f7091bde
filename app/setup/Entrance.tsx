import type { ReactElement } from 'react';
import { ProfilePicker } from '@/components/profiles/ProfilePicker';
import { FirstLaunch } from '@/components/setup/FirstLaunch';
import { useFamily } from '@/store/family';

export function Entrance(): ReactElement {
  const installed = useFamily((family) => !!family.device);
  return installed ? <ProfilePicker /> : <FirstLaunch />;
}
