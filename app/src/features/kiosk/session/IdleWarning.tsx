import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BottomTiles,
  CountdownRing,
  createRendererStyles,
  KioskButton,
  KioskText,
  PageTransition,
  useRenderer,
} from '../../../formRenderer';
import { radii, ScrollArea, spacing, useAnnouncement } from '../../../ui';

const DIALOG_WIDTH = 520;
const SHORT_DIALOG_WIDTH = 600;
const REDUCED_TITLE_SCALE = 0.8;

interface IdleWarningProps {
  remainingSeconds: number;
  totalSeconds: number;
  onContinue(): void;
  onStartOver(): void;
}

/** A bottom sheet on a phone, and a dialog elsewhere. Its backdrop is opaque. */
export function IdleWarning(props: IdleWarningProps): ReactNode {
  const { remainingSeconds, totalSeconds, onContinue, onStartOver } = props;
  const { layout, isTablet, translate } = useRenderer();
  const styles = useStyles();
  const title = translate('idleTitle');
  useAnnouncement(`${title} ${translate('idleMessage', { count: totalSeconds })}`);

  return (
    <PageTransition move="none" style={styles.backdrop}>
      <View style={layout.isCompact && styles.sheetTiles}>
        {!layout.isShort && <BottomTiles />}
      </View>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.panel}>
        <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <CountdownRing
              remainingSeconds={remainingSeconds}
              totalSeconds={totalSeconds}
              size={isTablet ? 128 : 104}
            />
            <View style={styles.texts}>
              <KioskText
                variant="question"
                headingLevel={1}
                scale={isTablet || layout.isSmallPhone ? REDUCED_TITLE_SCALE : 1}
                isCentered={!layout.isShort}
              >
                {title}
              </KioskText>
              <KioskText variant="help" color="textMuted" isCentered={!layout.isShort}>
                {translate('idleMessage', { count: remainingSeconds })}
              </KioskText>
            </View>
          </View>
          <View style={styles.actions}>
            <KioskButton
              label={translate('idleContinue')}
              onPress={onContinue}
              style={styles.action}
            />
            <KioskButton
              label={translate('startOver')}
              variant="outlined"
              onPress={onStartOver}
              style={styles.action}
            />
          </View>
        </ScrollArea>
      </View>
    </PageTransition>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, layout, insets, isTablet }) => {
  const isSheet = layout.isCompact;
  const dialogWidth = layout.isShort ? SHORT_DIALOG_WIDTH : DIALOG_WIDTH;
  const padding = isTablet ? spacing.xxxl : spacing.xl;
  return {
    backdrop: {
      flex: 1,
      alignItems: 'center',
      flexDirection: isSheet ? 'column' : 'column-reverse',
      overflow: 'hidden',
      paddingTop: insets.top,
      backgroundColor: theme.isDark ? theme.background : theme.accent,
    },
    // Above a sheet, the tiles are clipped if the sheet needs their height.
    sheetTiles: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    panel: {
      flexShrink: 1,
      marginVertical: 'auto',
      width: isSheet ? '100%' : dialogWidth,
      borderRadius: isSheet ? 0 : radii.sheet,
      backgroundColor: theme.surface,
    },
    content: { gap: spacing.xl, padding, paddingBottom: padding + (isSheet ? insets.bottom : 0) },
    summary: {
      flexDirection: layout.isShort ? 'row' : 'column',
      alignItems: 'center',
      gap: spacing.lg,
    },
    texts: { flexShrink: 1, maxWidth: '100%', gap: spacing.xs },
    actions: { flexDirection: layout.isShort ? 'row-reverse' : 'column', gap: metrics.gap },
    action: { flexGrow: 1 },
  };
});
