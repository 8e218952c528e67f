import type { DatePart } from '../../../formRenderer/i18n/dateFormats';

const DIGIT_COUNTS: Record<DatePart, number> = { day: 2, month: 2, year: 4 };

export interface DateEntry {
  digits: Record<DatePart, string>;
  /** The fields in display order. */
  parts: DatePart[];
  /** An index of `parts`, or `parts.length` once the last field is full. */
  activeIndex: number;
}

export function getFirstIncompleteIndex(digits: DateEntry['digits'], parts: DatePart[]): number {
  const index = parts.findIndex((part) => digits[part].length < DIGIT_COUNTS[part]);
  return index === -1 ? parts.length : index;
}

/** A digit replaces the content of a full field. Filling a field activates the next one. */
export function appendDigit(entry: DateEntry, digit: string): DateEntry {
  const { digits, parts, activeIndex } = entry;
  const part = parts[activeIndex];
  if (part === undefined) {
    return entry;
  }
  const text = digits[part].length < DIGIT_COUNTS[part] ? digits[part] + digit : digit;
  const isFull = text.length === DIGIT_COUNTS[part];
  return {
    parts,
    digits: { ...digits, [part]: text },
    activeIndex: isFull ? activeIndex + 1 : activeIndex,
  };
}

/** Deletes the last digit of the active field, or of the nearest earlier field that has one. */
export function deleteDigit(entry: DateEntry): DateEntry {
  const { digits, parts, activeIndex } = entry;
  const part = parts
    .slice(0, activeIndex + 1)
    .filter((candidate) => digits[candidate] !== '')
    .at(-1);
  if (part === undefined) {
    return { ...entry, activeIndex: 0 };
  }
  return {
    parts,
    digits: { ...digits, [part]: digits[part].slice(0, -1) },
    activeIndex: parts.indexOf(part),
  };
}
