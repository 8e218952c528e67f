import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

interface TaskProgressProps {
  /** Such as `Exporting`. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function TaskProgress({ label, fraction, style }: TaskProgressProps): ReactNode {
  useAnnouncement(label);
  return (
    <View style={[styles.progress, style]}>
      <View style={styles.labels}>
        <Text variant="labelLarge" style={styles.label}>
          {label}…
        </Text>
        <Text variant="labelLarge" color="onSurfaceVariant">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.xxs },
  label: { flex: 1 },
});
