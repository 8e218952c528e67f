import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton } from '../../ui';
import { PublishButton } from './publishing/PublishButton';
import { useHasUnsavedEdits } from './saving/useHasUnsavedEdits';
import type { DraftWrite } from './saving/useSaveDraft';
import { useEditorStore } from './state/EditorStoreContext';
import { useStoredForm } from './state/StoredFormContext';
import { useIsPhoneLayout } from './useIsPhoneLayout';

interface EditorAppBarActionsProps {
  save: DraftWrite;
  publish: DraftWrite;
}

export function EditorAppBarActions({ save, publish }: EditorAppBarActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const isPhoneLayout = useIsPhoneLayout();
  const { state } = useEditorStore();
  const { formId, status } = useStoredForm();
  const isSaved = !useHasUnsavedEdits() && status !== undefined;

  function openPreview(): void {
    Keyboard.dismiss();
    navigation.navigate('Preview', { formId, definition: state.definition });
  }

  return (
    <>
      <IconButton icon="eye-outline" label="Preview" onPress={openPreview} />
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        variant={isPhoneLayout || isSaved ? 'text' : 'outlined'}
        isDisabled={isSaved}
        isBusy={save.isBusy}
        onPress={save.run}
      />
      {!isPhoneLayout && <PublishButton publish={publish} />}
    </>
  );
}
