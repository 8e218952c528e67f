import { removeSection, renameSection, startSection } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, spacing, TextField, useSnackbar } from '../../../ui';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { useSectionTitleField } from './useSectionTitleField';

const NO_SECTION = { title: '', firstQuestionId: '' };

export function EditSectionDialog(): ReactNode {
  const showSnackbar = useSnackbar();
  const { editDefinition, closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  const isVisible = overlay?.kind === 'section';
  const { title, firstQuestionId } = isVisible ? overlay : NO_SECTION;
  const { fieldProps, submitTitle, resetTitle } = useSectionTitleField(title, (newTitle) => {
    closeOverlay();
    editDefinition((definition) => renameSection(definition, firstQuestionId, newTitle));
  });

  function closeDialog(): void {
    resetTitle();
    closeOverlay();
  }

  function removeHeading(): void {
    closeDialog();
    editDefinition((definition) => removeSection(definition, firstQuestionId));
    showSnackbar('Section removed', {
      label: 'Undo',
      onPress: () =>
        editDefinition((definition) => startSection(definition, firstQuestionId, title)),
    });
  }

  return (
    <Dialog
      title="Edit section"
      message="Its questions stay in the form if you remove it."
      isVisible={isVisible}
      onDismiss={closeDialog}
      actions={[
        { label: 'Cancel', onPress: closeDialog },
        { label: 'Rename', variant: 'filled', onPress: submitTitle },
      ]}
    >
      <TextField {...fieldProps} />
      {title !== '' && (
        <Button
          label="Remove section"
          icon="trash-can-outline"
          variant="destructiveText"
          style={styles.removeButton}
          onPress={removeHeading}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
