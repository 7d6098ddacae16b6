/** The subscription status, as a row or as the main content of a screen. */
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { StateMessage } from '@/components/ui/StateMessage';
import type { IconName } from '@/config/icons';
import type { SubscriptionSummary } from '@/domain/entitlement/describeSubscription';
import type { Tone } from '@/theme/palettes';

const STATUS_ICONS: Record<SubscriptionSummary['status'], { icon: IconName; tone: Tone }> = {
  none: { icon: 'person-outline', tone: 'accent' },
  trial: { icon: 'checkmark-circle', tone: 'success' },
  active: { icon: 'checkmark-circle', tone: 'success' },
  grace: { icon: 'card-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'warning' },
  unverified: { icon: 'cloud-offline-outline', tone: 'warning' },
};

export function SubscriptionStatusRow({
  status,
  title,
  detail,
}: SubscriptionSummary): ReactElement {
  return <ListRow {...STATUS_ICONS[status]} title={title} caption={detail} />;
}

export function SubscriptionStatusMessage({
  status,
  title,
  detail,
}: SubscriptionSummary): ReactElement {
  return <StateMessage {...STATUS_ICONS[status]} title={title} message={detail} />;
}
