import { uniq } from 'es-toolkit';
import { normalizeAnswerText, removeNonDigits } from './buildSearchText';

/** The equivalent spellings of one token of a query. A text matches if it contains any of them. */
export type SearchTerm = string[];

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const NAMED_DATE = new RegExp(`(\\d{1,2}) (${MONTH_PREFIXES.join('|')})[a-z]* (\\d{4})`);
const NUMERIC_DATE = /^(\d{1,2})[./-](\d{1,2})[./-](\d{4})$/;
const TOKENS = new RegExp(`${NAMED_DATE.source}|\\S+`, 'g');
const PHONE_FRAGMENT = /^[+(.-]*\d[\d().-]*$/;
const PLAIN_NUMBER = /^-?\d+(\.\d{1,2})?$/;

/** A response matches the query if its search text matches every returned term. */
export function parseSearchTerms(queryText: string): SearchTerm[] {
  const tokens = normalizeAnswerText(queryText).match(TOKENS) ?? [];
  return uniq(tokens).map((token) =>
    uniq([token, ...listPhoneSpellings(token), ...listDateSpellings(token)]),
  );
}

function listPhoneSpellings(token: string): string[] {
  return PHONE_FRAGMENT.test(token) && !PLAIN_NUMBER.test(token) ? [removeNonDigits(token)] : [];
}

/** Date answers are stored as `YYYY-MM-DD`. A numeric date is tried in both day and month orders. */
function listDateSpellings(token: string): string[] {
  const namedDate = NAMED_DATE.exec(token);
  if (namedDate !== null) {
    const [, day, monthPrefix = '', year] = namedDate;
    return [formatDateParts([year, MONTH_PREFIXES.indexOf(monthPrefix) + 1, day])];
  }
  const numericDate = NUMERIC_DATE.exec(token);
  if (numericDate !== null) {
    const [, first, second, year] = numericDate;
    return [formatDateParts([year, first, second]), formatDateParts([year, second, first])];
  }
  return [];
}

function formatDateParts(parts: (string | number | undefined)[]): string {
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
