import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../ui';

interface ScreenIntroProps {
  title: string;
  message: string;
  badge?: ReactNode;
}

export function ScreenIntro({ title, message, badge }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <Text variant="headlineLarge" headingLevel={1} style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
