import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BottomTiles,
  createRendererStyles,
  KioskIcon,
  KioskText,
  useRenderer,
} from '../../../formRenderer';
import { radii, ScrollArea, spacing, useAnnouncement } from '../../../ui';

export function AskStaffPage(): ReactNode {
  const { isTablet, translate } = useRenderer();
  const styles = useStyles();
  const title = translate('askStaffTitle');
  useAnnouncement(title);
  return (
    <View role="alertdialog" aria-label={title} style={styles.page}>
      <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.iconCircle}>
          <KioskIcon name="hand-wave-outline" color="onAccent" size={isTablet ? 56 : 40} />
        </View>
        <KioskText variant="question" headingLevel={1} isCentered>
          {title}
        </KioskText>
        <KioskText variant="help" color="textMuted" isCentered>
          {translate('askStaffMessage')}
        </KioskText>
      </ScrollArea>
      <BottomTiles />
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, layout, insets }) => ({
  page: { flex: 1, overflow: 'hidden', paddingTop: insets.top },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: layout.gutter + Math.max(insets.left, insets.right),
    paddingVertical: spacing.md,
  },
  iconCircle: {
    marginBottom: spacing.md,
    padding: metrics.padding,
    borderRadius: radii.pill,
    backgroundColor: theme.accent,
  },
}));
