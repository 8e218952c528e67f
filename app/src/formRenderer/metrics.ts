import type { KioskSettings } from '@form-kiosk/domain';

/** `admin` is for staff mode, where every question is on one page. */
export type TextSize = KioskSettings['textSize'] | 'admin';

export type KioskTextVariant =
  'display' | 'question' | 'input' | 'answer' | 'help' | 'error' | 'button' | 'caption';

type TypeScale = Record<KioskTextVariant, [fontSize: number, lineHeight: number]>;

const TABLET_TYPE_SCALES: Record<KioskSettings['textSize'], TypeScale> = {
  large: {
    display: [80, 92],
    question: [52, 64],
    input: [32, 40],
    answer: [26, 34],
    help: [22, 32],
    error: [22, 32],
    button: [22, 28],
    caption: [18, 24],
  },
  extra_large: {
    display: [92, 104],
    question: [62, 76],
    input: [38, 48],
    answer: [32, 40],
    help: [26, 36],
    error: [26, 36],
    button: [26, 32],
    caption: [22, 28],
  },
};

const PHONE_TYPE_SCALES: Record<KioskSettings['textSize'], TypeScale> = {
  large: {
    display: [44, 52],
    question: [34, 42],
    input: [26, 32],
    answer: [20, 26],
    help: [17, 24],
    error: [17, 24],
    button: [18, 24],
    caption: [15, 20],
  },
  extra_large: {
    display: [50, 58],
    question: [40, 48],
    input: [30, 38],
    answer: [24, 30],
    help: [20, 28],
    error: [20, 28],
    button: [20, 26],
    caption: [17, 24],
  },
};

const ADMIN_TYPE_SCALE: TypeScale = {
  display: [34, 42],
  question: [21, 28],
  input: [16, 22],
  answer: [15, 20],
  help: [14, 20],
  error: [14, 20],
  button: [15, 20],
  caption: [13, 18],
};

const TABLET_SIZES = {
  touchTarget: 56,
  buttonHeight: 72,
  fieldHeight: 88,
  optionHeight: 96,
  keyHeight: 80,
  iconSize: 26,
  markSize: 36,
  radius: 20,
  borderWidth: 2,
  gap: 16,
  padding: 28,
};

type ControlSizes = typeof TABLET_SIZES;

const PHONE_SIZES: ControlSizes = {
  touchTarget: 56,
  buttonHeight: 60,
  fieldHeight: 68,
  optionHeight: 64,
  keyHeight: 56,
  iconSize: 22,
  markSize: 24,
  radius: 16,
  borderWidth: 2,
  gap: 8,
  padding: 18,
};

const ADMIN_SIZES: ControlSizes = {
  touchTarget: 44,
  buttonHeight: 44,
  fieldHeight: 46,
  optionHeight: 48,
  keyHeight: 44,
  iconSize: 20,
  markSize: 20,
  radius: 12,
  borderWidth: 1,
  gap: 8,
  padding: 12,
};

/** Heights are minimums. */
export interface Metrics extends ControlSizes {
  typeScale: TypeScale;
}

export function getMetrics(textSize: TextSize, isTablet: boolean): Metrics {
  if (textSize === 'admin') {
    return { ...ADMIN_SIZES, typeScale: ADMIN_TYPE_SCALE };
  }
  return isTablet
    ? { ...TABLET_SIZES, typeScale: TABLET_TYPE_SCALES[textSize] }
    : { ...PHONE_SIZES, typeScale: PHONE_TYPE_SCALES[textSize] };
}
