/** How many limited exports were made in a calendar month. */
import * as v from 'valibot';
import { countSchema } from '@/domain/schemas';

export const exportUsageSchema = v.object({ month: v.string(), exportCount: countSchema });

export type ExportUsage = v.InferOutput<typeof exportUsageSchema>;

/** The local calendar month of `timeMs`, such as "2027-1". */
export function getMonthKey(timeMs: number): string {
  const date = new Date(timeMs);
  return `${date.getFullYear()}-${date.getMonth() + 1}`;
}

export function getMonthExportCount(usage: ExportUsage, nowMs: number): number {
  return usage.month === getMonthKey(nowMs) ? usage.exportCount : 0;
}
