import type { ReactElement } from 'react';
import { ThemedText } from '@/components/ui/ThemedText';
import { FREE_MONTHLY_EXPORT_LIMIT } from '@/config/limits';

/** How many free exports remain this month. */
export function ExportAllowance({ remainingCount }: { remainingCount: number }): ReactElement {
  return (
    <ThemedText variant="caption" color="textMuted">
      {`${remainingCount} of ${FREE_MONTHLY_EXPORT_LIMIT} free exports left this month. Images are free.`}
    </ThemedText>
  );
}
