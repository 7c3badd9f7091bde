import type { ReactElement } from 'react';
import { Button, Notice, Row, Section, Spinner } from '@/components/ui';
import type { Tier } from '@/domain/family/access';
import { isUpgrade } from '@/domain/family/plans';
import { usePlanPrices } from '@/hooks/usePlanPrices';
import { useLanguage, useWording } from '@/hooks/useWording';
import type { PlanPrice } from '@/services/billing/contract';
import { priceText } from './priceText';

interface PriceListProps {
  held: Tier;
  onChoose: (price: PlanPrice) => void;
}

export function PriceList({ held, onChoose }: PriceListProps): ReactElement | null {
  const t = useWording();
  const language = useLanguage();
  const { prices, reload } = usePlanPrices();

  if (prices === 'loading') return <Spinner label={t('plans.loading')} />;
  if (prices === 'failed')
    return (
      <>
        <Notice tone="bad">{t('plans.noPrices')}</Notice>
        <Button look="outlined" label={t('plans.reload')} onPress={reload} />
      </>
    );

  const onSale = prices.filter(({ plan }) => isUpgrade(plan, held));
  if (onSale.length === 0) return null;
  return (
    <Section title={t('plans.choose')}>
      {onSale.map((price) => (
        <Row
          key={price.plan}
          testID={`plan-${price.plan}`}
          title={t(`plans.tiers.${price.plan}`)}
          detail={priceText(t, language, price)}
          onPress={() => onChoose(price)}
        />
      ))}
    </Section>
  );
}
