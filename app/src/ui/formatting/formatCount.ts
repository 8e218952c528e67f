// On Hermes, each `toLocaleString` call would create a new system formatter.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns `1,284`. The admin area is in English. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns `1 response` or `1,284 responses`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
