import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';
import { useLayout } from './useLayout';

interface ScreenIntroProps {
  title: string;
  message?: ReactNode;
  badge?: ReactNode;
}

/** The heading of a screen whose `AppBar` has no title. */
export function ScreenIntro({ title, message, badge }: ScreenIntroProps): ReactNode {
  const { isShort, isSmallPhone } = useLayout();
  const titleVariant = isShort || isSmallPhone ? 'headlineMedium' : 'headlineLarge';
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <Text variant={titleVariant} headingLevel={1} style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {message !== undefined && (
        <Text variant="bodyLarge" color="onSurfaceVariant">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
