import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SharePdfButton } from '../../../responsePdf/SharePdfButton';
import { Button, spacing } from '../../../ui';

interface ResponseActionsProps {
  responseId: string;
  onDelete(): void;
}

export function ResponseActions({ responseId, onDelete }: ResponseActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <SharePdfButton responseId={responseId} />
      <Button
        variant="destructiveText"
        icon="trash-can-outline"
        label="Delete"
        accessibilityLabel="Delete this response"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    // Aligns the label of Delete, not its touch target, with the edge of the content.
    marginRight: -spacing.sm,
  },
});
