/** Dates in the phone's regional format. */

// Constructing a formatter is slow in Hermes, so each is created once, on first use.
function createFormatter(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (timeMs) => {
    formatter ??= new Intl.DateTimeFormat(undefined, options);
    return formatter.format(timeMs);
  };
}

const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
export const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday", or the date, with its year only when that differs from the year of `nowMs`. */
export function formatDay(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const today = new Date(nowMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return date.getFullYear() === today.getFullYear()
    ? formatDayAndMonth(timeMs)
    : formatFullDate(timeMs);
}

export function formatDayAndTime(timeMs: number): string {
  return `${formatDay(timeMs, Date.now())}, ${formatTime(timeMs)}`;
}
