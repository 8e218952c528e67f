import type { Language, LanguageCode } from '@form-kiosk/domain';
import { createContext, useMemo } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { KioskTheme, Layout } from '../ui';
import { useRequiredContext } from '../useRequiredContext';
import type { Translate } from './i18n/createTranslate';
import type { Metrics } from './metrics';

export interface Viewport {
  width: number;
  height: number;
}

export interface Renderer {
  theme: KioskTheme;
  metrics: Metrics;
  viewport: Viewport;
  insets: EdgeInsets;
  /** The layout of `viewport`, with the kiosk's gutter. */
  layout: Layout;
  /** Whether the tablet's type and control sizes apply. */
  isTablet: boolean;
  isLandscape: boolean;
  isStaffMode: boolean;
  language: LanguageCode;
  locale: string;
  direction: Language['direction'];
  translate: Translate;
}

export const RendererContext = createContext<Renderer | undefined>(undefined);

export function useRenderer(): Renderer {
  return useRequiredContext(RendererContext, 'RendererContext');
}

/** Returns a hook that builds the style sheet for the current theme and sizes. */
export function createRendererStyles<
  TStyles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (renderer: Renderer) => TStyles): () => Readonly<TStyles> {
  return function useStyles() {
    const renderer = useRenderer();
    return useMemo(() => StyleSheet.create(buildStyles(renderer)), [renderer]);
  };
}
