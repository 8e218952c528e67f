import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text, useLayout } from '../../../ui';

export function PassphrasePanel({ passphrase }: { passphrase: string }): ReactNode {
  const styles = useStyles();
  const { isSmallPhone } = useLayout();
  return (
    <View style={styles.panel}>
      <Text
        variant={isSmallPhone ? 'titleMedium' : 'titleLarge'}
        color="onPrimaryContainer"
        selectable
        style={styles.passphrase}
      >
        {passphrase}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  passphrase: { textAlign: 'center', letterSpacing: 0.3 },
}));
