import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import {
  fontFamilies,
  getHeadingFontFamily,
  typography,
  type TextVariant,
} from '../theme/typography';

/** WCAG asks for 200%. Serif titles are already large, so they scale less. */
export const MAX_FONT_SCALE = 2;
const MAX_SERIF_FONT_SCALE = 1.4;

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorRole;
  /** Each screen has one heading of level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'bodyMedium', color = 'onSurface', headingLevel, style, ...textProps } = props;
  const { colors } = useAppTheme();
  const typeStyle = typography[variant];
  const isSerif = typeStyle.fontFamily === fontFamilies.serif;
  const fontFamily = isSerif ? getHeadingFontFamily(String(props.children)) : typeStyle.fontFamily;
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_SERIF_FONT_SCALE : MAX_FONT_SCALE}
      style={[typeStyle, { fontFamily, color: colors[color], textAlign: 'left' }, style]}
      {...headingProps}
      {...textProps}
    />
  );
}
