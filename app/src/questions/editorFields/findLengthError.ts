import { countCodePoints } from '@form-kiosk/domain';
import { formatCount, formatNumber } from '../../ui';

/** Inputs keep text that is too long, because `maxLength` would silently cut pasted text. */
export function findLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = countCodePoints(text.trim()) - maxLength;
  return excessLength > 0
    ? `Remove ${formatCount(excessLength, 'character')}. The limit is ${formatNumber(maxLength)}.`
    : undefined;
}
