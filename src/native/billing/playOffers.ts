/** Selects one of a Google Play product's offers, and maps its pricing phases to a plan. */
import {
  getPeriodYears,
  multiplyPeriod,
  type BillingPeriod,
  type SubscriptionPlan,
} from '@/domain/entitlement/subscriptionPlan';
import type { PlayOffer, PlayPricingPhase, PlayProduct } from '@modules/store-billing';

const INFINITE_RECURRING = 1;
const MICROS_PER_UNIT = 1_000_000;

export type SelectedOffer = { offer: PlayOffer; plan: SubscriptionPlan };

/** Play writes some trials with two units: 30 days is "P4W2D". */
function parsePeriod(billingPeriod: string): BillingPeriod {
  const match = /^P(?:(\d+)Y|(\d+)M|(?:(\d+)W)?(?:(\d+)D)?)$/.exec(billingPeriod) ?? [];
  const [, years, months, weeks, days] = match;
  if (years) return { unit: 'year', count: Number(years) };
  if (months) return { unit: 'month', count: Number(months) };
  if (days) return { unit: 'day', count: 7 * Number(weeks ?? 0) + Number(days) };
  if (weeks) return { unit: 'week', count: Number(weeks) };
  throw new RangeError(`billingPeriod "${billingPeriod}" is not a supported ISO 8601 duration`);
}

function getPhaseDuration({ billingPeriod, billingCycleCount }: PlayPricingPhase): BillingPeriod {
  return multiplyPeriod(parsePeriod(billingPeriod), billingCycleCount);
}

/** Returns null for a prepaid plan, which has no renewing phase. */
function mapOffer(productId: string, offer: PlayOffer): SelectedOffer | null {
  const phases = offer.pricingPhases;
  const regular = phases.find(({ recurrenceMode }) => recurrenceMode === INFINITE_RECURRING);
  if (!regular) return null;
  const trial = phases.find(({ priceAmountMicros }) => priceAmountMicros === 0);
  const discount = phases.find((phase) => phase !== regular && phase !== trial);
  const plan: SubscriptionPlan = {
    id: productId,
    localizedPrice: regular.formattedPrice,
    priceAmount: regular.priceAmountMicros / MICROS_PER_UNIT,
    period: parsePeriod(regular.billingPeriod),
    trialPeriod: trial ? getPhaseDuration(trial) : null,
    introductoryPrice: discount
      ? {
          localizedPrice: discount.formattedPrice,
          period: parsePeriod(discount.billingPeriod),
          paymentCount: discount.billingCycleCount,
        }
      : null,
  };
  return { offer, plan };
}

function getTrialYears({ plan }: SelectedOffer): number {
  return plan.trialPeriod ? getPeriodYears(plan.trialPeriod) : 0;
}

function getFirstPaymentMicros({ offer }: SelectedOffer): number {
  return offer.pricingPhases.find((phase) => phase.priceAmountMicros > 0)?.priceAmountMicros ?? 0;
}

/** Prefers the longest free trial, then the lowest first payment. */
export function selectBestOffer({ productId, offers }: PlayProduct): SelectedOffer | undefined {
  return offers
    .flatMap((offer) => mapOffer(productId, offer) ?? [])
    .sort(
      (a, b) =>
        getTrialYears(b) - getTrialYears(a) || getFirstPaymentMicros(a) - getFirstPaymentMicros(b),
    )[0];
}
