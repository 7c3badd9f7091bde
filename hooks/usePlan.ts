import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { tierOf, type Tier } from '@/domain/family/access';
import { freeWeekOf } from '@/domain/family/freeWeek';
import { pendingPlanOf } from '@/domain/family/plans';
import { isClockBehind, trialEndOf } from '@/domain/family/trial';
import { spellDate, spellTime } from '@/lib/wording';
import { useFamily } from '@/store/family';
import type { PaidPlan } from '@/types/play';
import { useDevice } from './useChild';
import { useClock, useToday } from './useClock';
import { useShownAds } from './useShownAds';
import { useLanguage, useWording } from './useWording';

interface PlanInForce {
  tier: Tier;
  /** How long it lasts or, for the free tier, what it came to this week. */
  summary: string;
  pending: PaidPlan | null;
}

function useTrialSummary(): string {
  const t = useWording();
  const language = useLanguage();
  const device = useDevice();
  const end = new Date(useClock(({ now }) => trialEndOf(device, now)));
  const count = useClock(({ now }) => differenceInCalendarDays(end, now));
  const clockIsBehind = useClock(({ now }) => isClockBehind(device, now));
  if (clockIsBehind)
    return t('plans.status.wrongDate', { date: spellDate(end, language, { year: 'numeric' }) });

  const time = spellTime(end, language);
  return count === 0
    ? t('plans.status.trialLastDay', { time })
    : t('plans.status.trialDays', { count, date: spellDate(end, language, {}), time });
}

function useFreeSummary(): string {
  const t = useWording();
  const children = useFamily((family) => family.children);
  const adDates = useShownAds().map(({ shownAt }) =>
    formatISO(shownAt, { representation: 'date' }),
  );
  const { ads, limitsReached } = freeWeekOf(children, adDates, useToday());
  return t('plans.status.week', {
    ads: ads ? t('plans.status.ads', { count: ads }) : t('plans.status.noAds'),
    limits: limitsReached
      ? t('plans.status.limits', { count: limitsReached })
      : t('plans.status.noLimits'),
  });
}

function usePaidSummary(): string {
  const t = useWording();
  const language = useLanguage();
  const { expiresAt } = useDevice().entitlement;
  if (!expiresAt) return t('plans.status.forLife');
  const date = spellDate(new Date(expiresAt), language, { year: 'numeric' });
  return t('plans.status.until', { date });
}

/** The family's plan, in words for the parent. */
export function usePlan(): PlanInForce {
  const device = useDevice();
  const tier = useClock(({ now }) => tierOf(device, now));
  const pending = useClock(({ now }) => pendingPlanOf(device, now) ?? null);
  const trial = useTrialSummary();
  const free = useFreeSummary();
  const paid = usePaidSummary();
  const summaries = { trial, free, monthly: paid, yearly: paid, family: paid };
  return { tier, summary: summaries[tier], pending };
}
