import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text } from '../../../ui';

export function PassphrasePanel({ passphrase }: { passphrase: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Text variant="titleLarge" color="onPrimaryContainer" selectable style={styles.passphrase}>
        {passphrase}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  passphrase: { textAlign: 'center', letterSpacing: 0.6 },
}));
