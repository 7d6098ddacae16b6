/** What the store sells. Every price is the store's own text. */

export type BillingPeriod = { unit: 'day' | 'week' | 'month' | 'year'; count: number };

/** `localizedPrice` is charged once per `period`, `paymentCount` times. */
export type IntroductoryPrice = {
  localizedPrice: string;
  period: BillingPeriod;
  paymentCount: number;
};

export type SubscriptionPlan = {
  id: string;
  localizedPrice: string;
  /** In the store's currency. It compares plans and is never displayed. */
  priceAmount: number;
  period: BillingPeriod;
  /** Null when there is no trial, or the user is not eligible for it. */
  trialPeriod: BillingPeriod | null;
  /** Null when there is no discount, or the user is not eligible for it. */
  introductoryPrice: IntroductoryPrice | null;
};

export type SubscriptionOffer = IntroductoryPrice & { productId: string };

const PERIODS_PER_YEAR = { day: 365, week: 52, month: 12, year: 1 };

export function multiplyPeriod({ unit, count }: BillingPeriod, factor: number): BillingPeriod {
  return { unit, count: count * factor };
}

export function getPeriodYears({ unit, count }: BillingPeriod): number {
  return count / PERIODS_PER_YEAR[unit];
}

export function findActiveOffer(plans: SubscriptionPlan[]): SubscriptionOffer | null {
  const plan = plans.find(({ introductoryPrice }) => introductoryPrice);
  return plan?.introductoryPrice ? { ...plan.introductoryPrice, productId: plan.id } : null;
}

function getYearlyCost({ priceAmount, period }: SubscriptionPlan): number {
  return priceAmount / getPeriodYears(period);
}

/** How much less `plan` costs than the most expensive of `plans`, rounded down. */
export function getSavingPercent(plan: SubscriptionPlan, plans: SubscriptionPlan[]): number {
  const highestCost = Math.max(...plans.map(getYearlyCost));
  return Math.floor((100 * (highestCost - getYearlyCost(plan))) / highestCost);
}
