import { translateText, type KioskSettings } from '@form-kiosk/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, type KioskTheme } from '../../ui';
import { CountdownRing } from '../controls/CountdownRing';
import { KioskButton } from '../controls/KioskButton';
import { KioskText } from '../controls/KioskText';
import { createRendererStyles, RendererContext, useRenderer } from '../RendererContext';
import { BottomTiles } from './BottomTiles';
import { PageHeading } from './PageHeading';
import { PageScrollArea } from './PageScrollArea';
import { PageTransition } from './PageTransition';
import { SuccessMark } from './SuccessMark';
import { useRepeatTapGuard } from './useRepeatTapGuard';

/** The alpha suffix of a hexadecimal colour, 25%. */
const TRACK_ALPHA = '40';

interface ThankYouPageProps {
  settings: KioskSettings;
  remainingSeconds: number;
  onRestart(): void;
}

/** The page is filled with the accent colour. A dark theme keeps its background. */
export function ThankYouPage(props: ThankYouPageProps): ReactNode {
  const renderer = useRenderer();
  const pageRenderer = useMemo(
    () => (renderer.theme.isDark ? renderer : { ...renderer, theme: invertTheme(renderer.theme) }),
    [renderer],
  );
  return (
    <RendererContext value={pageRenderer}>
      <ThankYouContent {...props} />
    </RendererContext>
  );
}

function invertTheme(theme: KioskTheme): KioskTheme {
  const { accent, onAccent } = theme;
  return {
    ...theme,
    background: accent,
    text: onAccent,
    accent: onAccent,
    onAccent: accent,
    track: onAccent + TRACK_ALPHA,
  };
}

function ThankYouContent({ settings, remainingSeconds, onRestart }: ThankYouPageProps): ReactNode {
  const { layout, language, isTablet, translate } = useRenderer();
  const styles = useStyles();
  const repeatTapGuard = useRepeatTapGuard('thank_you');
  const message = translateText(
    settings.translations[language],
    'thankYouText',
    settings.thankYouText,
  ).trim();
  return (
    <PageTransition move="none" style={styles.page}>
      <PageScrollArea style={styles.scrollArea} contentContainerStyle={styles.content}>
        {!layout.isShort && <SuccessMark size={isTablet ? 112 : 80} />}
        <View style={styles.texts}>
          <PageHeading variant="display" text={translate('thankYou')} isCentered />
          <KioskText variant="answer" face="regular" isCentered>
            {message || translate('thankYouMessage')}
          </KioskText>
        </View>
        <View style={styles.actions}>
          <View style={styles.countdown}>
            <CountdownRing
              remainingSeconds={remainingSeconds}
              totalSeconds={settings.thankYouSeconds}
              size={isTablet ? 64 : 52}
            />
            <KioskText variant="help" style={styles.countdownLabel}>
              {translate('restartCountdown', { count: remainingSeconds })}
            </KioskText>
          </View>
          <KioskButton
            label={translate('nextPerson')}
            trailingIcon="arrow-right"
            isDisabled={repeatTapGuard.isActive}
            onPress={onRestart}
            style={styles.restartButton}
          />
        </View>
      </PageScrollArea>
      <BottomTiles />
    </PageTransition>
  );
}

const useStyles = createRendererStyles(({ theme, insets, isTablet }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: theme.background },
  scrollArea: {
    flex: 1,
    marginTop: insets.top,
    marginHorizontal: Math.max(insets.left, insets.right),
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isTablet ? spacing.xl : spacing.md,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.lg,
    marginTop: isTablet ? spacing.xl : spacing.sm,
  },
  countdown: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countdownLabel: { flexShrink: 1 },
  restartButton: { paddingHorizontal: spacing.xxl },
}));
