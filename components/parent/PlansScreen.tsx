import { useEffect, useState, type ReactElement } from 'react';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Card, Notice, Row, Screen, Section, Txt } from '@/components/ui';
import { FREE_ROUNDS_A_DAY, tierOf } from '@/domain/family/access';
import { useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { useLanguage, useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { spellDate } from '@/lib/wording';
import { billing, type Offer } from '@/services/billing';
import { buyPlan, restorePlan, type BillingResult } from '@/store/plans';
import { PAID_PLANS, type PaidPlan } from '@/types/play';
import { CodeDialog } from './CodePrompt';

export function PlansScreen(): ReactElement {
  const t = useWording();
  const language = useLanguage();
  const device = useDevice();
  const tier = useClock(({ now }) => tierOf(device, now));
  const [offers, setOffers] = useState<Offer[] | 'failed'>([]);
  const [wanted, setWanted] = useState<PaidPlan | 'restore'>();
  useEffect(() => void billing.getPlans().then(setOffers, () => setOffers('failed')), []);

  const end =
    tier === 'trial'
      ? device.trialEndsAt
      : tier === 'free'
        ? undefined
        : device.entitlement.expiresAt;
  // Only a longer plan than the one held is worth buying.
  const onSale =
    offers === 'failed'
      ? []
      : offers.filter(
          ({ plan }) => PAID_PLANS.indexOf(plan) > PAID_PLANS.findIndex((held) => held === tier),
        );

  function report(result: BillingResult): void {
    setWanted(undefined);
    tell(
      result === 'bought' || result === 'restored' ? 'success' : 'error',
      t(`parent.billing.${result}`),
    );
  }

  async function proceed(action: PaidPlan | 'restore'): Promise<void> {
    setWanted(undefined);
    report(await (action === 'restore' ? restorePlan() : buyPlan(action)));
  }

  return (
    <Screen header={<TopBar title={t('parent.plans')} back={backToParentHome} />}>
      <Card testID="current-plan" tone={tier === 'free' ? undefined : 'good'}>
        <Txt kind="small" color="soft">
          {t('parent.currentPlan')}
        </Txt>
        <Txt kind="title">{t(`parent.tiers.${tier}`)}</Txt>
        {end ? (
          <Txt kind="strong">
            {t('parent.until', { date: spellDate(new Date(end), language, { year: 'numeric' }) })}
          </Txt>
        ) : null}
        <Txt>
          {tier === 'free'
            ? t('parent.freeTerms', { count: FREE_ROUNDS_A_DAY })
            : t('parent.paidTerms')}
        </Txt>
      </Card>
      {!billing.takesPayment && <Notice>{t('parent.noPayment')}</Notice>}
      {offers === 'failed' && <Notice tone="bad">{t('parent.billing.failed')}</Notice>}
      {onSale.length > 0 && (
        <Section title={t('parent.offers')}>
          {onSale.map(({ plan, cents, currency }) => (
            <Row
              key={plan}
              testID={`plan-${plan}`}
              title={t(`parent.tiers.${plan}`)}
              detail={t(`parent.prices.${plan}`, {
                price: (cents / 100).toLocaleString(language, { style: 'currency', currency }),
              })}
              onPress={() => setWanted(plan)}
            />
          ))}
        </Section>
      )}
      {tier === 'trial' && (
        <Txt color="soft">{`${t('parent.afterTrial')} ${t('parent.freeTerms', { count: FREE_ROUNDS_A_DAY })}`}</Txt>
      )}
      <Button look="outlined" label={t('parent.restore')} onPress={() => setWanted('restore')} />
      {wanted && (
        <CodeDialog
          title={t(wanted === 'restore' ? 'parent.restore' : `parent.tiers.${wanted}`)}
          onPass={() => proceed(wanted)}
          onCancel={() => report('cancelled')}
        />
      )}
    </Screen>
  );
}
