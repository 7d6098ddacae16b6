import { describePaywallReason, listProBenefits } from '../paywallContent';

test.each([
  [true, 'mesh', ['Room plan', 'TV size', '3D room', '3D scanner']],
  [true, 'hits', ['Room plan', 'TV size', '3D room']],
  [true, 'unknown', ['Room plan', 'TV size']],
  [false, 'none', []],
] as const)('with hasAr %s and depth %s, lists only %j', (hasAr, depth, expectedTools) => {
  const titles = listProBenefits({ hasAr, depth, hasTorch: true }).map(({ title }) => title);

  expect(titles).toEqual([...expectedTools, 'Unlimited saves', 'Unlimited exports']);
});

test.each([
  [{ kind: 'tool', toolId: 'tvSize' }, 'TV size'],
  [{ kind: 'saveLimit' }, '20 free saves'],
  [{ kind: 'exportLimit' }, '3 free exports'],
] as const)('the reason %j mentions "%s"', (reason, expected) => {
  expect(describePaywallReason(reason)).toContain(expected);
});
