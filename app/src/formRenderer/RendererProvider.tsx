import { LANGUAGES, resolveLocale, type LanguageCode } from '@form-kiosk/domain';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/useServices';
import { getLayout, spacing, type KioskTheme, type Layout } from '../ui';
import { DirectionView } from './controls/DirectionView';
import { createTranslate } from './i18n/createTranslate';
import { getMetrics, type TextSize } from './metrics';
import { RendererContext, type Renderer, type Viewport } from './RendererContext';

const MAX_CONTENT_WIDTH = 1020;
const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

interface RendererProviderProps extends PropsWithChildren {
  theme: KioskTheme;
  textSize: TextSize;
  language: LanguageCode;
  /** Defaults to the window. */
  viewport?: Viewport;
  /** Defaults to the window's safe area insets, or to none if `viewport` is set. */
  insets?: EdgeInsets;
}

export function RendererProvider(props: RendererProviderProps): ReactNode {
  const { theme, textSize, language, viewport, children } = props;
  const { deviceInfo } = useServices();
  const windowSize = useWindowDimensions();
  const windowInsets = useSafeAreaInsets();
  const { width, height } = viewport ?? windowSize;
  const insets = props.insets ?? (viewport === undefined ? windowInsets : NO_INSETS);

  const renderer = useMemo((): Renderer => {
    const layout = getLayout({ width, height });
    const isStaffMode = textSize === 'admin';
    const isTablet = !layout.isCompact && !layout.isShort && !isStaffMode;
    return {
      theme,
      metrics: getMetrics(textSize, isTablet),
      viewport: { width, height },
      insets,
      layout: { ...layout, gutter: isTablet ? getTabletGutter(layout, width) : spacing.xl },
      isTablet,
      isLandscape: width > height,
      isStaffMode,
      language,
      locale: resolveLocale(language, deviceInfo.getLocale()),
      direction: LANGUAGES[language].direction,
      translate: createTranslate(language),
    };
  }, [theme, textSize, language, width, height, insets, deviceInfo]);

  return (
    <RendererContext value={renderer}>
      <DirectionView
        direction={renderer.direction}
        style={{ flex: 1, backgroundColor: theme.background }}
      >
        {children}
      </DirectionView>
    </RendererContext>
  );
}

function getTabletGutter({ isExpanded }: Layout, width: number): number {
  return isExpanded ? Math.max(spacing.page, (width - MAX_CONTENT_WIDTH) / 2) : spacing.section;
}
