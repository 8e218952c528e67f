import { useMutation } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { useFormSummaries } from '../../queries/formQueries';
import { useServices } from '../../services/useServices';
import { deleteAllData } from '../../storage/deleteAllData';
import {
  ConfirmDialog,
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
  const deletion = useMutation({
    mutationFn: () => deleteAllData(services),
    onSuccess() {
      setIsDialogVisible(false);
      showSnackbar('All data deleted');
    },
  });

  function openDialog(): void {
    deletion.reset();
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
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete all data?"
        message={`This deletes ${describeForms(forms)} from this device, with every signature, photo, export and AI prompt. You can’t undo this.`}
        confirmLabel="Delete everything"
        isDestructive
        isBusy={deletion.isPending}
        isConfirmDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
        error={deletion.isError ? 'Couldn’t delete everything. Try again.' : undefined}
        onConfirm={deletion.mutate}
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
      </ConfirmDialog>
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
