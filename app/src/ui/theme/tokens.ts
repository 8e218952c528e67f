import { Easing } from 'react-native-reanimated';

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  section: 48,
  page: 80,
} as const;

export const radii = { badge: 6, icon: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  prominentButton: 52,
  icon: 20,
  appBarIcon: 22,
  sideSheetWidth: 420,
  narrowContentWidth: 560,
} as const;

export const motion = {
  reducedMilliseconds: 100,
  selectMilliseconds: 160,
  enterMilliseconds: 240,
  exitMilliseconds: 180,
  pageMilliseconds: 280,
  chartMilliseconds: 400,
  skeletonMilliseconds: 1_200,
  easing: Easing.bezier(0.2, 0, 0, 1),
} as const;
