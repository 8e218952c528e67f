import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme/tokens';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 1024;
const REGULAR_MIN_HEIGHT = 500;
const SMALL_PHONE_MAX_HEIGHT = 667;

export type Breakpoint = 'compact' | 'medium' | 'expanded';

const GUTTERS: Record<Breakpoint, number> = {
  compact: spacing.lg,
  medium: spacing.xl,
  expanded: spacing.xxl,
};

export interface Layout {
  breakpoint: Breakpoint;
  isCompact: boolean;
  isExpanded: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  /** True for a compact screen that is no taller than an iPhone SE. */
  isSmallPhone: boolean;
  /** The horizontal padding of admin screens. */
  gutter: number;
}

function getBreakpoint(width: number): Breakpoint {
  if (width >= EXPANDED_MIN_WIDTH) {
    return 'expanded';
  }
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}

export function getLayout({ width, height }: { width: number; height: number }): Layout {
  const breakpoint = getBreakpoint(width);
  return {
    breakpoint,
    isCompact: breakpoint === 'compact',
    isExpanded: breakpoint === 'expanded',
    isShort: height < REGULAR_MIN_HEIGHT && width > height,
    isSmallPhone: breakpoint === 'compact' && height <= SMALL_PHONE_MAX_HEIGHT,
    gutter: GUTTERS[breakpoint],
  };
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions());
}
