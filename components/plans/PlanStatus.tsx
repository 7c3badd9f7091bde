import type { ReactElement } from 'react';
import { Icon, Row } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { useWording } from '@/hooks/useWording';
import { openParentPage } from '@/lib/navigation';

/** The line that the parent area opens on. */
export function PlanStatus(): ReactElement {
  const t = useWording();
  const { tier, summary, pending } = usePlan();
  return (
    <Row
      testID="plan-status"
      title={t(`plans.tiers.${tier}`)}
      detail={pending ? `${summary}. ${t('plans.status.pending')}.` : summary}
      picture={<Icon name="card-outline" color="good" />}
      onPress={() => openParentPage('Plans')}
    />
  );
}
