import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBar, Button, createThemedStyles, spacing, useLayout } from '../../ui';
import { useQuestionActions } from './outline/useQuestionActions';
import { PublishButton } from './publishing/PublishButton';
import type { DraftWrite } from './saving/useSaveDraft';
import { useEditorStore } from './state/EditorStoreContext';
import { useIsPhoneLayout } from './useIsPhoneLayout';

/** The buttons below the question list. */
export function EditorToolbar({ publish }: { publish: DraftWrite }): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const isPhoneLayout = useIsPhoneLayout();
  const { openOverlay } = useEditorStore();
  const { openQuestionTypes } = useQuestionActions();
  const addButtonProps = {
    label: 'Add question',
    icon: 'plus',
    variant: 'tonal',
    onPress: () => openQuestionTypes(),
  } as const;

  if (isPhoneLayout) {
    const sizeProps = { shouldGrow: true, isProminent: true, style: styles.phoneButton };
    return (
      <ActionBar>
        <Button {...addButtonProps} {...sizeProps} />
        <PublishButton publish={publish} {...sizeProps} />
      </ActionBar>
    );
  }
  return (
    <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>
      <Button {...addButtonProps} />
      <Button
        label="Add section"
        icon="format-section"
        onPress={() => openOverlay({ kind: 'newSection' })}
      />
      <Button
        label="Languages"
        icon="translate"
        variant="text"
        style={styles.languagesButton}
        onPress={() => openOverlay({ kind: 'languages' })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In points, because Yoga wraps a row as if a percentage referred to the row's parent.
  phoneButton: { minWidth: 120 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  languagesButton: { marginLeft: 'auto', marginRight: -spacing.sm },
}));
