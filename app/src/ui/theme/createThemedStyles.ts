import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkTheme, lightTheme, useAppTheme, type AppTheme } from './theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<TStyles extends NamedStyles>(
  buildStyles: (theme: AppTheme) => TStyles,
): () => Readonly<TStyles> {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
