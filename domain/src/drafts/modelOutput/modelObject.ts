import { isPlainObject } from 'es-toolkit';

/** A JSON object without its null values, keyed by `normalizeName(key)`. */
export type ModelObject = Map<string, unknown>;

/** Makes `ratingMax`, `rating_max` and `Rating Max` equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** Returns an empty map if `value` is not an object. */
export function readObject(value: unknown): ModelObject {
  const entries: [string, unknown][] = isPlainObject(value) ? Object.entries(value) : [];
  return new Map(
    entries
      .filter(([, field]) => field !== null)
      .map(([key, field]) => [normalizeName(key), field]),
  );
}

/** Returns the first of the values at `keys` that is a non-blank string. */
export function findText(object: ModelObject, ...keys: string[]): string | undefined {
  return keys
    .map((key) => object.get(key))
    .filter((value) => typeof value === 'string')
    .find((text) => text.trim() !== '');
}

/** Returns the first of the values at `keys` that is a finite number or a numeric string. */
export function findNumber(object: ModelObject, ...keys: string[]): number | undefined {
  return keys
    .map((key) => object.get(key))
    .filter((value) => typeof value === 'number' || (typeof value === 'string' && /\d/.test(value)))
    .map(Number)
    .find(Number.isFinite);
}
