import type { ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { useCancellableTask } from '../../queries/useCancellableTask';
import { useServices } from '../../services/useServices';
import { deleteForm } from '../../storage/deleteForm';
import { DeletionDialog, formatCount } from '../../ui';

interface DeleteFormDialogProps {
  /** The dialog is visible while it is defined. */
  form: FormSummary | undefined;
  onDismiss(): void;
}

export function DeleteFormDialog({ form, onDismiss }: DeleteFormDialogProps): ReactNode {
  const services = useServices();
  const deletion = useCancellableTask({
    runTask: (formId: string, control) => deleteForm(services, formId, control),
    onSuccess: onDismiss,
  });
  const responses = formatCount(form?.responseCount ?? 0, 'response');
  return (
    <DeletionDialog
      isVisible={form !== undefined}
      title={`Delete “${form?.title ?? ''}”?`}
      message={`The form and its ${responses} will be deleted from this device. You can’t undo this.`}
      confirmLabel="Delete form"
      task={deletion}
      errorMessage="Couldn’t delete the form. Nothing was removed. If storage is full, delete some responses first."
      onConfirm={() => form && deletion.startTask(form.id)}
      onDismiss={onDismiss}
    />
  );
}
