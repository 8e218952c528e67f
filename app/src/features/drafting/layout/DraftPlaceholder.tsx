import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, StateIllustration, Text, useLayout } from '../../../ui';

/** Fills the draft's pane until there is a draft. The narrow layout has no such pane. */
export function DraftPlaceholder({ message }: { message: string }): ReactNode {
  if (!useLayout().isExpanded) {
    return null;
  }
  return (
    <View style={styles.placeholder}>
      <StateIllustration kind="empty" />
      <Text variant="headlineMedium" style={styles.title}>
        Your draft appears here
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 360, textAlign: 'center' },
});
