import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ProfilePicker } from '@/components/profiles/ProfilePicker';
import { FirstLaunch } from '@/components/setup/FirstLaunch';
import { afterPaint } from '@/lib/afterPaint';
import { prepareHome } from '@/lib/navigation';
import { useFamily } from '@/store/family';

export function Entrance(): ReactElement {
  const installed = useFamily((family) => !!family.device);
  const showsPicker = useIsFocused() && installed;
  useEffect(() => (showsPicker ? afterPaint(prepareHome) : undefined), [showsPicker]);
  return installed ? <ProfilePicker /> : <FirstLaunch />;
}
