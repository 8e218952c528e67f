import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, Text } from '../../../ui';

interface SetupSectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function SetupSection(props: SetupSectionProps): ReactNode {
  const { title, description, trailing, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="headlineSmall" headingLevel={2}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
}));
