/** A plan's price, trial and renewal terms in the user's words. */
import { formatCount } from '@/domain/export/formatCount';
import {
  multiplyPeriod,
  type BillingPeriod,
  type IntroductoryPrice,
  type SubscriptionOffer,
  type SubscriptionPlan,
} from './subscriptionPlan';

const PLAN_NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

type PlanDescription = { name: string; price: string; trial: string; terms: string };

/** "1 month" or "3 months". */
function formatDuration({ unit, count }: BillingPeriod): string {
  return formatCount(count, unit);
}

/** "month" or "3 months". */
function formatPeriod(period: BillingPeriod): string {
  return period.count === 1 ? period.unit : formatDuration(period);
}

/** "$4.99 a month" or "$12.99 every 3 months". */
function formatRecurringPrice(localizedPrice: string, period: BillingPeriod): string {
  return `${localizedPrice} ${period.count === 1 ? 'a' : 'every'} ${formatPeriod(period)}`;
}

function formatIntroductoryPrice({
  localizedPrice,
  period,
  paymentCount,
}: IntroductoryPrice): string {
  const price = paymentCount === 1 ? localizedPrice : formatRecurringPrice(localizedPrice, period);
  return `${price} for your first ${formatPeriod(multiplyPeriod(period, paymentCount))}`;
}

export function describePlan(plan: SubscriptionPlan): PlanDescription {
  const { localizedPrice, period, trialPeriod, introductoryPrice } = plan;
  const trial = trialPeriod && `${formatDuration(trialPeriod)} free`;
  const phases = [
    trial,
    introductoryPrice && formatIntroductoryPrice(introductoryPrice),
    formatRecurringPrice(localizedPrice, period),
  ].filter((phase) => phase !== null);
  return {
    name: period.count === 1 ? PLAN_NAMES[period.unit] : formatDuration(period),
    price: `${localizedPrice} / ${formatPeriod(period)}`,
    trial: trial ?? 'No free trial',
    terms: `${phases.join(', then ')}. Renews automatically. Cancel any time in your store account.`,
  };
}

export function describeOffer(offer: SubscriptionOffer): string {
  return `Offer: ${formatIntroductoryPrice(offer)}`;
}
