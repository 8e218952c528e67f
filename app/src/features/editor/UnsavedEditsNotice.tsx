import { getDisplayTitle } from '@form-kiosk/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { deleteUnsavedEdits, listUnsavedEdits } from '../../database/unsavedEdits';
import type { UnsavedEdits } from '../../database/unsavedEdits';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { ConfirmDialog, Notice } from '../../ui';

/** Offers the edits that were unsaved when the app closed, including forms that were never saved. */
export function UnsavedEditsNotice(): ReactNode {
  const { database } = useServices();
  // An open editor writes its own recovery copy, which is not to be offered.
  const isFocused = useIsFocused();
  const { data: allEdits = [] } = useQuery({
    queryKey: ['unsavedEdits'],
    queryFn: () => listUnsavedEdits(database),
    enabled: isFocused,
  });
  return allEdits.map((edits) => <FormEditsNotice key={edits.formId} {...edits} />);
}

function FormEditsNotice({ formId, definition }: UnsavedEdits): ReactNode {
  const { database } = useServices();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteUnsavedEdits(database, formId) });
  const title = getDisplayTitle(definition);

  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={`Unsaved edits to “${title}”`}
        message="The app closed before you saved them."
        actions={[
          {
            label: 'Restore',
            onPress: () => navigation.navigate('Form', { formId, initialDefinition: definition }),
          },
          { label: 'Discard', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        title="Discard these edits?"
        message={`Your unsaved edits to “${title}” will be deleted.`}
        confirmLabel="Discard edits"
        isDestructive
        isVisible={isConfirming}
        isBusy={deletion.isPending}
        error={deletion.isError ? 'Couldn’t discard the edits. Try again.' : undefined}
        onConfirm={deletion.mutate}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
