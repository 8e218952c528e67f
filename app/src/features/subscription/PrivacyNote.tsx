import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../ui';

export function PrivacyNote({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="shield-check-outline" size={18} />
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
