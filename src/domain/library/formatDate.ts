/** Dates in the same form as in exports, and times on the phone's 12-hour or 24-hour clock. */
import { formatExportDate } from '@/domain/export/exportDate';

// Constructing a formatter is slow in Hermes, so each is created once, on first use.
function createFormatter(
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions,
): (timeMs: number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (timeMs) => {
    formatter ??= new Intl.DateTimeFormat(locale, options);
    return formatter.format(timeMs);
  };
}

const formatDayAndMonth = createFormatter('en-GB', { day: 'numeric', month: 'short' });
const formatTime = createFormatter(undefined, { hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday", or the date, with its year only when that differs from the year of `nowMs`. */
export function formatDay(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const today = new Date(nowMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return date.getFullYear() === today.getFullYear()
    ? formatDayAndMonth(timeMs)
    : formatExportDate(timeMs);
}

export function formatDayAndTime(timeMs: number): string {
  return `${formatDay(timeMs, Date.now())}, ${formatTime(timeMs)}`;
}
