import { normalizeDigits } from './normalizeDigits';

/** A double represents every decimal number of up to 15 digits without rounding it. */
const MAX_DIGIT_COUNT = 15;
const MAX_TEXT_LENGTH = 64;

/** Groups of three with one kind of separator, or Indian grouping such as `12,34,567`. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/**
 * Accepts a decimal point and a decimal comma in every locale. Text such as `1,234` has two
 * values: it is a decimal if `locale` uses that decimal separator, and is rejected otherwise.
 */
export function parseNumber(text: string, locale: string): number | undefined {
  if (!isAmbiguousNumber(text)) {
    return parseWithSeparator(text, '.') ?? parseWithSeparator(text, ',');
  }
  const separator = getDecimalSeparator(locale);
  return normalizeNumberText(text).includes(separator)
    ? parseWithSeparator(text, separator)
    : undefined;
}

/** Returns true if the separator in `text` is valid both as a decimal and as a group separator. */
export function isAmbiguousNumber(text: string): boolean {
  const pointValue = parseWithSeparator(text, '.');
  const commaValue = parseWithSeparator(text, ',');
  const hasArabicDecimalSeparator = text.includes('٫');
  return (
    !hasArabicDecimalSeparator &&
    pointValue !== undefined &&
    commaValue !== undefined &&
    pointValue !== commaValue
  );
}

function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .trim()
    .replace(/[\s٬]/g, ' ')
    .replaceAll('’', "'")
    .replace(/[٫。]/g, '.')
    .replaceAll('،', ',');
}

function parseWithSeparator(text: string, separator: DecimalSeparator): number | undefined {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return undefined;
  }
  const signedText = normalizeNumberText(text);
  const [integer = '', fraction = '', ...extraParts] = signedText
    .replace(/^[+-] ?/, '')
    .split(separator);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction) || extraParts.length > 0) {
    return undefined;
  }

  const integerDigits = integer.replace(/\D/g, '');
  const digitCount = integerDigits.replace(/^0+/, '').length + fraction.replace(/0+$/, '').length;
  if (integerDigits + fraction === '' || digitCount > MAX_DIGIT_COUNT) {
    return undefined;
  }
  const magnitude = Number(`${integerDigits}.${fraction}`);
  return signedText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
}
