import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet, TextField } from '../../../ui';
import { DoneButton } from '../DoneButton';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { useFormDetails } from './useFormDetails';

export function DetailsSheet(): ReactNode {
  const { closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  const { title, description } = useFormDetails();
  return (
    <Sheet
      title="Title and description"
      isVisible={overlay?.kind === 'details'}
      onDismiss={closeOverlay}
      footer={<DoneButton onPress={closeOverlay} />}
    >
      <TextField {...title} autoFocus={title.value === ''} />
      <TextField {...description} inputStyle={styles.description} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 88 } });
