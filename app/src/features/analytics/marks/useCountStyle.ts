import { useWindowDimensions, type TextStyle } from 'react-native';
import { formatNumber, MAX_FONT_SCALE } from '../../../ui';

const CHARACTER_WIDTH = 9;
const MIN_CHARACTER_COUNT = 3;

/** Gives each count of a chart the width of `maxCount`, so that the bars beside them align. */
export function useCountStyle(maxCount: number): TextStyle {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(formatNumber(maxCount).length, MIN_CHARACTER_COUNT);
  return { minWidth: characterCount * CHARACTER_WIDTH * fontScale, textAlign: 'right' };
}
