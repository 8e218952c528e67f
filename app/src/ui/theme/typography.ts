import type { TextStyle } from 'react-native';

/** Each weight is its own family. Never set `fontWeight`. */
export const fontFamilies = {
  serif: 'YoungSerif-Regular',
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semiBold: 'Onest-SemiBold',
} as const;

/** Cyrillic, and the Vietnamese letters that Young Serif lacks. */
const NON_SERIF_CHARACTERS = /[\u0400-\u052F\u01A0\u01A1\u01AF\u01B0\u1EA0-\u1EF9]/;

export function getHeadingFontFamily(text: string): string {
  return NON_SERIF_CHARACTERS.test(text) ? fontFamilies.semiBold : fontFamilies.serif;
}

interface TypeStyle extends Pick<TextStyle, 'fontVariant'> {
  fontFamily: string;
  fontWeight: 'normal';
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export function createTypeStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

export function createSerifStyle(fontSize: number, lineHeight: number): TypeStyle {
  return {
    ...createTypeStyle(fontFamilies.serif, fontSize, lineHeight),
    letterSpacing: -0.01 * fontSize,
    fontVariant: ['lining-nums'],
  };
}

function createNumberStyle(fontSize: number, lineHeight: number): TypeStyle {
  return {
    ...createTypeStyle(fontFamilies.semiBold, fontSize, lineHeight),
    letterSpacing: -0.02 * fontSize,
  };
}

export const typography = {
  displayLarge: createSerifStyle(44, 52),
  displayMedium: createSerifStyle(44, 52),
  displaySmall: createSerifStyle(34, 42),
  headlineLarge: createSerifStyle(34, 42),
  headlineMedium: createSerifStyle(28, 36),
  headlineSmall: createSerifStyle(21, 28),
  titleLarge: createTypeStyle(fontFamilies.semiBold, 18, 24),
  titleMedium: createTypeStyle(fontFamilies.semiBold, 16, 22),
  titleSmall: createTypeStyle(fontFamilies.semiBold, 14, 20),
  bodyLarge: createTypeStyle(fontFamilies.regular, 16, 24),
  bodyMedium: createTypeStyle(fontFamilies.regular, 14, 20),
  bodySmall: createTypeStyle(fontFamilies.regular, 13, 18),
  labelLarge: createTypeStyle(fontFamilies.medium, 15, 20),
  labelMedium: createTypeStyle(fontFamilies.medium, 13, 18),
  labelSmall: createTypeStyle(fontFamilies.medium, 12, 16),
  input: createTypeStyle(fontFamilies.regular, 15, 20),
  prompt: createTypeStyle(fontFamilies.regular, 22, 32),
  numberLarge: createNumberStyle(40, 48),
  numberMedium: createNumberStyle(26, 32),
};

export type TextVariant = keyof typeof typography;
