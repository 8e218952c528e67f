import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton, ProgressBar, spacing, Text, useAnnouncement } from '../../../ui';
import { DraftPanel } from '../layout/DraftPanel';

const TITLE = 'Drafting your questions…';

export function DraftProgress(): ReactNode {
  useAnnouncement(TITLE);
  return (
    <DraftPanel>
      <View style={styles.header}>
        <Text variant="headlineSmall" headingLevel={2}>
          {TITLE}
        </Text>
        <ProgressBar label="Drafting" />
      </View>
      <ListSkeleton style={styles.skeleton} />
    </DraftPanel>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  skeleton: { paddingHorizontal: 0 },
});
