import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { useServices } from '../../services/useServices';
import { deleteForm } from '../../storage/deleteForm';
import { ConfirmDialog, formatCount } from '../../ui';

interface DeleteFormDialogProps {
  /** The dialog is visible while it is defined. */
  form: FormSummary | undefined;
  onDismiss(): void;
}

export function DeleteFormDialog({ form, onDismiss }: DeleteFormDialogProps): ReactNode {
  const services = useServices();
  const deletion = useMutation({
    mutationFn: (formId: string) => deleteForm(services, formId),
    onSuccess: onDismiss,
  });
  const responses = formatCount(form?.responseCount ?? 0, 'response');
  return (
    <ConfirmDialog
      isVisible={form !== undefined}
      title={`Delete “${form?.title ?? ''}”?`}
      message={`The form and its ${responses} will be deleted from this device. You can’t undo this.`}
      confirmLabel="Delete form"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t delete the form. Nothing was removed.' : undefined}
      onConfirm={() => form && deletion.mutate(form.id)}
      onDismiss={() => {
        deletion.reset();
        onDismiss();
      }}
    />
  );
}
