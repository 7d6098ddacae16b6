/** Why the Paywall opened, and what PRO adds on this phone. */
import type { IconName } from '@/config/icons';
import { FREE_MEASUREMENT_LIMIT, FREE_MONTHLY_EXPORT_LIMIT } from '@/config/limits';
import type { PaywallReason } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import { meetsRequirement, type DeviceCapabilities } from './access';

export type ProBenefit = { icon: IconName; title: string };

const UNLIMITED_BENEFITS: ProBenefit[] = [
  { icon: 'infinite', title: 'Unlimited saves' },
  { icon: 'document-text', title: 'Unlimited exports' },
];

export function listProBenefits(capabilities: DeviceCapabilities): ProBenefit[] {
  const tools = Object.values(TOOL_CATALOGUE).filter(
    ({ isPro, requirement }) => isPro && meetsRequirement(requirement, capabilities),
  );
  return [...tools, ...UNLIMITED_BENEFITS];
}

export function describePaywallReason(reason: PaywallReason): string {
  switch (reason.kind) {
    case 'tool':
      return `${TOOL_CATALOGUE[reason.toolId].title} is part of PRO.`;
    case 'saveLimit':
      return `All ${FREE_MEASUREMENT_LIMIT} free saves are used. Get PRO to save this one.`;
    case 'exportLimit':
      return `This month’s ${FREE_MONTHLY_EXPORT_LIMIT} free exports are used.`;
    case 'upgrade':
      return 'Save and export without limits.';
  }
}
