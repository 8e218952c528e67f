import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, formatCount, spacing, Text, useAnnouncement, useLayout } from '../../../ui';

interface MatchSummaryProps {
  /** Undefined while it loads. */
  matchCount: number | undefined;
  onClear(): void;
}

export function MatchSummary({ matchCount, onClear }: MatchSummaryProps): ReactNode {
  const { gutter } = useLayout();
  const label = matchCount === undefined ? undefined : formatCount(matchCount, 'match', 'matches');
  useAnnouncement(label);
  return (
    <View style={[styles.row, { paddingLeft: gutter, paddingRight: gutter - spacing.sm }]}>
      <Text variant="labelLarge" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Button variant="text" label="Clear filters" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
