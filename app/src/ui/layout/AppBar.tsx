import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';
import { useLayout } from './useLayout';

interface AppBarProps {
  title?: string;
  subtitle?: string;
  onBack(): void;
  /** Shows a cross labelled "Close" instead of an arrow labelled "Back". */
  isModal?: boolean;
  center?: ReactNode;
  actions?: ReactNode;
}

export function AppBar({
  title,
  subtitle,
  onBack,
  isModal,
  center,
  actions,
}: AppBarProps): ReactNode {
  const { gutter, isCompact, isShort } = useLayout();
  const hasCenter = center !== undefined;
  const barStyle = {
    minHeight: isCompact || isShort ? 52 : 64,
    // Aligns the icons, not their touch targets, with the gutter.
    paddingLeft: gutter - spacing.sm,
    paddingRight: isCompact ? gutter - spacing.sm : gutter,
  };
  return (
    <View style={[styles.row, barStyle]}>
      <View style={[styles.row, styles.fill]}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={isModal ? 'Close' : 'Back'}
          color="onSurface"
          onPress={onBack}
        />
        <View style={styles.fill}>
          {title !== undefined && (
            <Text variant="titleLarge" headingLevel={1} numberOfLines={1}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {hasCenter && <View style={styles.center}>{center}</View>}
      <View
        style={[
          styles.actions,
          !isCompact && styles.spaced,
          hasCenter && (isShort ? styles.shortActions : styles.fill),
        ]}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  fill: { flex: 1 },
  center: { marginHorizontal: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  // Reserves the width of a button, so that `center` stays in position when `actions` change.
  shortActions: { minWidth: '22%' },
  spaced: { gap: spacing.xs },
});
