import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { AppLogo, Button, IconButton, spacing, Text, useLayout } from '../../ui';
import { NewFormButtons } from './NewFormButtons';

export function FormsHeader({ hasForms }: { hasForms: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { gutter, isCompact } = useLayout();
  const paddingRight = isCompact || !hasForms ? gutter - spacing.sm : gutter;
  return (
    <View style={[styles.header, { paddingLeft: gutter, paddingRight }]}>
      <View style={styles.title}>
        <AppLogo size={isCompact ? 32 : 36} />
        <Text variant="headlineLarge" headingLevel={1}>
          Forms
        </Text>
      </View>
      <View style={[styles.actions, !isCompact && styles.spacedActions]}>
        {hasForms && isCompact && (
          <Button
            label="Templates"
            variant="text"
            style={styles.link}
            onPress={() => navigation.navigate('Templates')}
          />
        )}
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        {hasForms && !isCompact && <NewFormButtons />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  spacedActions: { gap: spacing.sm },
  link: { paddingHorizontal: spacing.xs },
});
