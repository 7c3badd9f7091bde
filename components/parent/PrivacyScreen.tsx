import type { ReactElement } from 'react';
import { TopBar } from '@/components/shell/TopBar';
import { Card, Icon, Screen, Txt } from '@/components/ui';
import { KEPT_DAYS } from '@/domain/duels/retention';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { billing } from '@/services/billing';

const POINTS = [
  ['parent.privacyPoints.device', 'phone-portrait-outline'],
  [billing.takesPayment ? 'plans.reinstall.store' : 'plans.reinstall.local', 'trash-outline'],
  ['parent.privacyPoints.duels', 'people-outline'],
  ['safety.retention', 'time-outline'],
  ['parent.privacyPoints.ads', 'eye-off-outline'],
] as const;

export function PrivacyScreen(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <Screen header={<TopBar title={t('parent.privacy')} back={backToParentHome} />}>
      {POINTS.map(([point, icon]) => (
        <Card key={point} style={tw`flex-row gap-3`}>
          <Icon name={icon} color="good" />
          <Txt style={tw`flex-1`}>{t(point, KEPT_DAYS)}</Txt>
        </Card>
      ))}
    </Screen>
  );
}
