import { useState, type ReactElement } from 'react';
import { CodePrompt } from '@/components/parent/CodePrompt';
import { Button, Dialog, TapShield, Txt } from '@/components/ui';
import { PLAN_TERMS } from '@/constants/plans';
import { startOfNextPlan } from '@/domain/family/plans';
import { useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { usePlan } from '@/hooks/usePlan';
import { useLanguage, useWording } from '@/hooks/useWording';
import { spellDate } from '@/lib/wording';
import { billing } from '@/services/billing';
import type { PlanPrice } from '@/services/billing/contract';
import type { PaidPlan } from '@/types/play';
import { priceText } from './priceText';

/** What the parent should know before buying, beside the price. */
function useSmallPrint(plan: PaidPlan): string | undefined {
  const t = useWording();
  const language = useLanguage();
  const device = useDevice();
  const { tier } = usePlan();
  const laterStart = useClock(({ now }) => {
    const start = startOfNextPlan(device, now);
    return start > now ? start : null;
  });

  if (!PLAN_TERMS[plan].months) {
    const isSubscribed = tier === device.entitlement.plan;
    return billing.takesPayment && isSubscribed ? t('plans.endSubscription') : undefined;
  }
  const date = laterStart && spellDate(new Date(laterStart), language, { year: 'numeric' });
  const sentences = [
    billing.defersStart && date && t('plans.startsLater', { date }),
    billing.takesPayment && t('plans.renews'),
  ];
  return sentences.filter(Boolean).join(' ');
}

interface PurchaseDialogProps {
  price: PlanPrice;
  onBuy: () => void;
  onCancel: () => void;
}

/** The code only brings up the button: nothing is bought until that is tapped. */
export function PurchaseDialog({ price, onBuy, onCancel }: PurchaseDialogProps): ReactElement {
  const t = useWording();
  const language = useLanguage();
  const smallPrint = useSmallPrint(price.plan);
  const [codePassed, setCodePassed] = useState(false);

  return (
    <Dialog title={t(`plans.tiers.${price.plan}`)} onDismiss={onCancel}>
      <Txt kind="heading" color="good" centered>
        {priceText(t, language, price)}
      </Txt>
      {smallPrint ? <Txt centered>{smallPrint}</Txt> : null}
      {codePassed ? (
        <Button testID="buy" label={t('plans.buy')} onPress={onBuy} />
      ) : (
        <>
          <Txt color="soft" centered>
            {t('plans.codeToBuy')}
          </Txt>
          <CodePrompt onPass={() => setCodePassed(true)} />
        </>
      )}
      <Button look="outlined" label={t('common.cancel')} onPress={onCancel} />
      {codePassed && <TapShield />}
    </Dialog>
  );
}
