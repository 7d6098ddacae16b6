/** Local dates in ISO 8601 order, for file names and spreadsheets. */

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "2027-01-10" */
export function formatIsoDate(timeMs: number): string {
  const date = new Date(timeMs);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** "2027-01-10 09:41", which spreadsheets read as a date in every locale. */
export function formatIsoDateTime(timeMs: number): string {
  const date = new Date(timeMs);
  return `${formatIsoDate(timeMs)} ${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}
