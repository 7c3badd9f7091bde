import { useEffect, useState, type ReactElement } from 'react';
import { CodeDialog } from '@/components/parent/CodePrompt';
import { TopBar } from '@/components/shell/TopBar';
import { clearToast } from '@/components/shell/toast';
import { Button, Card, Notice, Screen, Txt, useAnnouncement, type Tone } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { billing } from '@/services/billing';
import type { PlanPrice } from '@/services/billing/contract';
import { buyPlan, restorePlan, type BillingResult } from '@/store/plans';
import { Comparison } from './Comparison';
import { PriceList } from './PriceList';
import { PurchaseDialog } from './PurchaseDialog';

/** A pending purchase outlasts the screen, so the device's record tells of it. */
type Progress = Exclude<BillingResult, 'pending'> | 'working';

const TONES: Record<Progress, Tone> = {
  working: 'info',
  bought: 'good',
  restored: 'good',
  cancelled: 'info',
  nothingToRestore: 'info',
  failed: 'bad',
};

function ProgressNotice({ progress }: { progress: Progress }): ReactElement {
  const message = useWording()(`plans.progress.${progress}`);
  useAnnouncement(message);
  return <Notice tone={TONES[progress]}>{message}</Notice>;
}

export function PlansScreen(): ReactElement {
  const t = useWording();
  const { tier, summary, pending } = usePlan();
  const [wanted, setWanted] = useState<PlanPrice | 'restore'>();
  const [progress, setProgress] = useState<Progress>();
  // Nothing may cover a price, so this screen's own messages take room under the list.
  useEffect(() => clearToast(), []);

  function want(action: PlanPrice | 'restore'): void {
    if (progress !== 'working') setWanted(action);
  }

  function cancel(): void {
    setWanted(undefined);
    setProgress('cancelled');
  }

  async function follow(request: Promise<BillingResult>): Promise<void> {
    setWanted(undefined);
    setProgress('working');
    const result = await request;
    setProgress(result === 'pending' ? undefined : result);
  }

  return (
    <Screen
      testID="plans"
      header={<TopBar title={t('plans.title')} back={backToParentHome} />}
      footer={
        progress ? (
          <ProgressNotice progress={progress} />
        ) : (
          pending && <Notice tone="warm">{t('plans.pending')}</Notice>
        )
      }
    >
      <Card testID="current-plan" tone={tier === 'free' ? undefined : 'good'}>
        <Txt kind="small" color="soft">
          {t('plans.current')}
        </Txt>
        <Txt kind="title">{t(`plans.tiers.${tier}`)}</Txt>
        <Txt>{summary}</Txt>
      </Card>
      <Comparison />
      <PriceList held={tier} onChoose={want} />
      {!billing.takesPayment && <Notice>{t('plans.noPayment')}</Notice>}
      <Button look="plain" label={t('plans.restore')} onPress={() => want('restore')} />

      {wanted === 'restore' && (
        <CodeDialog
          title={t('plans.restore')}
          onPass={() => follow(restorePlan())}
          onCancel={cancel}
        />
      )}
      {wanted && wanted !== 'restore' && (
        <PurchaseDialog
          price={wanted}
          onBuy={() => follow(buyPlan(wanted.plan))}
          onCancel={cancel}
        />
      )}
    </Screen>
  );
}
