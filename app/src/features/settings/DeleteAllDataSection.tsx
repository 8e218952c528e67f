import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { useFormSummaries } from '../../queries/formQueries';
import { useCancellableTask } from '../../queries/useCancellableTask';
import { useServices } from '../../services/useServices';
import { deleteAllData } from '../../storage/deleteAllData';
import {
  DeletionDialog,
  formatCount,
  Icon,
  ListRow,
  ListSection,
  TextField,
  useSnackbar,
} from '../../ui';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataSection(): ReactNode {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const forms = useFormSummaries().data;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useCancellableTask({
    runTask: (_input: undefined, control) => deleteAllData(services, control),
    onSuccess() {
      setIsDialogVisible(false);
      showSnackbar('All data deleted');
    },
  });

  function openDialog(): void {
    setConfirmationText('');
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListSection title="Your data">
        <ListRow
          title="Delete all data"
          description={`You’ll type ${CONFIRMATION_WORD} to confirm.`}
          trailing={<Icon name="trash-can-outline" color="error" />}
          isDestructive
          onPress={openDialog}
        />
      </ListSection>
      <DeletionDialog
        isVisible={isDialogVisible}
        title="Delete all data?"
        message={`This deletes ${describeForms(forms)} from this device, with every signature, photo, export and AI prompt. You can’t undo this.`}
        confirmLabel="Delete everything"
        isConfirmDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
        task={deletion}
        errorMessage="Couldn’t delete everything. If storage is full, delete some responses first."
        onConfirm={() => deletion.startTask(undefined)}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          help="Use capital letters."
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </DeletionDialog>
    </>
  );
}

function describeForms(forms: FormSummary[] | undefined): string {
  if (forms === undefined) {
    return 'all forms and responses';
  }
  const responseCount = sumBy(forms, (form) => form.responseCount);
  return `${formatCount(forms.length, 'form')} and ${formatCount(responseCount, 'response')}`;
}
