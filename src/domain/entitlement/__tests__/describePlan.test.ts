import { describeOffer, describePlan } from '../describePlan';
import { getSavingPercent, type SubscriptionPlan } from '../subscriptionPlan';

const MONTH = { unit: 'month', count: 1 } as const;
const MONTHLY: SubscriptionPlan = {
  id: 'monthly',
  localizedPrice: '4,99 €',
  priceAmount: 4.99,
  period: MONTH,
  trialPeriod: null,
  introductoryPrice: null,
};
const YEARLY: SubscriptionPlan = {
  ...MONTHLY,
  localizedPrice: '24,99 €',
  priceAmount: 24.99,
  period: { unit: 'year', count: 1 },
  trialPeriod: { unit: 'day', count: 7 },
};

test('states the trial, the price after it and how to cancel', () => {
  expect(describePlan(YEARLY)).toEqual({
    name: 'Yearly',
    price: '24,99 € / year',
    trial: '7 days free',
    terms:
      '7 days free, then 24,99 € a year. Renews automatically. Cancel any time in your store account.',
  });
});

test('says so when there is no trial', () => {
  expect(describePlan(MONTHLY).trial).toBe('No free trial');
});

test('names a period of several months', () => {
  expect(describePlan({ ...MONTHLY, period: { unit: 'month', count: 3 } })).toMatchObject({
    name: '3 months',
    price: '4,99 € / 3 months',
    terms: expect.stringMatching(/^4,99 € every 3 months\./),
  });
});

test('lists a trial, a discount and the regular price in billing order', () => {
  const { terms } = describePlan({
    ...MONTHLY,
    trialPeriod: { unit: 'week', count: 1 },
    introductoryPrice: { localizedPrice: '1,99 €', period: MONTH, paymentCount: 3 },
  });

  expect(terms).toMatch(
    /^1 week free, then 1,99 € a month for your first 3 months, then 4,99 € a month\./,
  );
});

test.each([
  [1, 1, 'Offer: $1.99 for your first month'],
  [6, 1, 'Offer: $1.99 for your first 6 months'],
  [1, 3, 'Offer: $1.99 a month for your first 3 months'],
])('describes an offer of %d months paid %d times', (count, paymentCount, expected) => {
  const period = { unit: 'month', count } as const;

  expect(describeOffer({ productId: 'a', localizedPrice: '$1.99', period, paymentCount })).toBe(
    expected,
  );
});

test('rounds the saving down, so that it is never overstated', () => {
  const yearly = { ...YEARLY, priceAmount: 29.99 };

  expect(getSavingPercent(yearly, [yearly, MONTHLY])).toBe(49);
});

test('the most expensive plan saves nothing', () => {
  expect(getSavingPercent(MONTHLY, [YEARLY, MONTHLY])).toBe(0);
});
