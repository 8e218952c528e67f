const UNITS = [
  { name: 'GB', byteCount: 1e9 },
  { name: 'MB', byteCount: 1e6 },
];
const KILOBYTE = { name: 'KB', byteCount: 1e3 };

/** Returns `348 KB` or `1.25 GB`, in the decimal units that iOS and Android show. */
export function formatByteCount(byteCount: number): string {
  const unit = UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? KILOBYTE;
  return `${Number((byteCount / unit.byteCount).toPrecision(3))} ${unit.name}`;
}
