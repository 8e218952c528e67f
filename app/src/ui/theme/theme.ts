import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type ColorRole } from './colors';
import { fontFamilies, typography } from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorRole, string>;
  /** `boxShadow` values for elevations 1 to 3. In dark mode each is a hairline. */
  shadows: { card: string; menu: string; dialog: string };
}

const fonts: MD3Theme['fonts'] = {
  ...typography,
  default: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
};

function createElevation(lowColor: string, highColor: string): MD3Theme['colors']['elevation'] {
  return {
    level0: 'transparent',
    level1: lowColor,
    level2: lowColor,
    level3: highColor,
    level4: highColor,
    level5: highColor,
  };
}

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: { ...lightColors, elevation: createElevation(lightColors.surface, lightColors.surface) },
  shadows: {
    card: '0 1px 3px rgba(18, 33, 29, 0.1)',
    menu: '0 8px 24px rgba(18, 33, 29, 0.1)',
    dialog: '0 20px 48px rgba(18, 33, 29, 0.22)',
  },
};

const DARK_HAIRLINE = `0 0 0 1px ${darkColors.outlineVariant}`;

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...darkColors,
    elevation: createElevation(darkColors.surface, darkColors.surfaceVariant),
  },
  shadows: { card: DARK_HAIRLINE, menu: DARK_HAIRLINE, dialog: DARK_HAIRLINE },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
