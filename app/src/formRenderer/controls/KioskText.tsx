import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { createSerifStyle, createTypeStyle, fontFamilies, getHeadingFontFamily } from '../../ui';
import type { KioskTextVariant } from '../metrics';
import { useRenderer } from '../RendererContext';
import { useMaxFontScale } from './useMaxFontScale';

export type KioskColor = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'error';

/** Greek, the scripts from Armenian to Khmer, and CJK. The bundled fonts have none of them. */
const SYSTEM_FONT_CHARACTERS = /[\u0370-\u03FF\u0531-\u17FF\u2E80-\uD7A3]/;
/** Those scripts have taller glyphs than Latin. */
const SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO = 1.35;

const SYSTEM_FONT_WEIGHTS = {
  serif: '600',
  semiBold: '600',
  medium: '500',
  regular: '400',
} as const;

const FACES: Record<KioskTextVariant, keyof typeof fontFamilies> = {
  display: 'serif',
  question: 'serif',
  input: 'medium',
  answer: 'medium',
  help: 'regular',
  error: 'medium',
  button: 'semiBold',
  caption: 'medium',
};

interface KioskTextProps extends ComponentProps<typeof Text> {
  variant: KioskTextVariant;
  color?: KioskColor;
  /** Overrides the variant's typeface. */
  face?: keyof typeof fontFamilies;
  /** Multiplies the variant's size. */
  scale?: number;
  isCentered?: boolean;
  headingLevel?: 1 | 2;
}

export function KioskText(props: KioskTextProps): ReactNode {
  const {
    variant,
    color = 'text',
    face = FACES[variant],
    scale = 1,
    isCentered,
    headingLevel,
    style,
    ...textProps
  } = props;
  const { theme, metrics, locale } = useRenderer();
  const [fontSize, lineHeight] = metrics.typeScale[variant];
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <Text
      accessibilityLanguage={locale}
      maxFontSizeMultiplier={useMaxFontScale()}
      style={[
        getTypeStyle(String(props.children), face, fontSize * scale, lineHeight * scale),
        isCentered ? styles.centered : styles.start,
        { color: theme[color] },
        style,
      ]}
      {...headingProps}
      {...textProps}
    />
  );
}

function getTypeStyle(
  text: string,
  face: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  if (SYSTEM_FONT_CHARACTERS.test(text)) {
    return {
      fontSize,
      fontWeight: SYSTEM_FONT_WEIGHTS[face],
      lineHeight: Math.max(lineHeight, fontSize * SYSTEM_FONT_MIN_LINE_HEIGHT_RATIO),
    };
  }
  const fontFamily = face === 'serif' ? getHeadingFontFamily(text) : fontFamilies[face];
  return fontFamily === fontFamilies.serif
    ? createSerifStyle(fontSize, lineHeight)
    : createTypeStyle(fontFamily, fontSize, lineHeight);
}

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  centered: { textAlign: 'center' },
});
