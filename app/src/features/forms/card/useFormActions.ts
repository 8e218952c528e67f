import type { FormStatus } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { archiveForm, unarchiveForm } from '../../../database/forms';
import type { FormSummary } from '../../../database/formSummaries';
import { useProAccess } from '../../../entitlement/useProAccess';
import { useAppNavigation } from '../../../navigation/routes';
import { useLaunchKiosk } from '../../../navigation/useLaunchKiosk';
import { useServices } from '../../../services/useServices';
import { useSnackbar, type IconName, type MenuItem } from '../../../ui';
import { duplicateForm } from '../duplicateForm';

type FormAction = MenuItem & { icon: IconName };

export interface FormActions {
  openForm(): void;
  primaryAction: FormAction;
  menuActions: FormAction[];
}

interface FormChange {
  apply(): Promise<unknown>;
  successMessage: string;
}

export function useFormActions(
  { id: formId, status }: FormSummary,
  onDelete: () => void,
): FormActions {
  const services = useServices();
  const { navigate } = useAppNavigation();
  const launchKiosk = useLaunchKiosk();
  const showSnackbar = useSnackbar();
  const { hasProAccess, runWithProAccess } = useProAccess();
  const { mutate: changeForm } = useMutation({
    mutationFn: (change: FormChange) => change.apply(),
    onSuccess: (_result, change) => showSnackbar(change.successMessage),
    onError: () => showSnackbar('Couldn’t save that change. Free some storage and try again.'),
  });

  const isLocked = !hasProAccess;
  const {
    edit,
    launch,
    fillIn,
    responses,
    duplicate,
    share,
    backUp,
    retention,
    archive,
    unarchive,
    remove,
  } = {
    edit: { label: 'Edit', icon: 'pencil-outline', onPress: () => navigate('Form', { formId }) },
    launch: { label: 'Launch kiosk', icon: 'play', isLocked, onPress: () => launchKiosk(formId) },
    fillIn: {
      label: 'Fill in',
      icon: 'clipboard-edit-outline',
      isLocked,
      onPress: () => runWithProAccess(() => navigate('FillIn', { formId })),
    },
    responses: {
      label: 'Responses',
      icon: 'tray-full',
      onPress: () => navigate('Form', { formId, segment: 'responses' }),
    },
    duplicate: {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () =>
        changeForm({
          apply: () => duplicateForm(services, formId),
          successMessage: 'Form duplicated',
        }),
    },
    share: {
      label: 'Share form',
      icon: 'share-variant-outline',
      onPress: () => navigate('ShareForm', { formId }),
    },
    backUp: {
      label: 'Back up',
      icon: 'content-save-outline',
      onPress: () => navigate('Backup', { formId }),
    },
    retention: {
      label: 'Auto-delete',
      icon: 'timer-sand',
      onPress: () => navigate('Retention', { formId }),
    },
    archive: {
      label: 'Archive',
      icon: 'archive-outline',
      onPress: () =>
        changeForm({
          apply: () => archiveForm(services.database, formId),
          successMessage: 'Form archived. Its responses are kept.',
        }),
    },
    unarchive: {
      label: 'Unarchive',
      icon: 'archive-arrow-up-outline',
      onPress: () =>
        changeForm({
          apply: () => unarchiveForm(services.database, formId),
          successMessage: 'Form unarchived',
        }),
    },
    remove: { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: onDelete },
  } satisfies Record<string, FormAction>;

  const actionsByStatus: Record<FormStatus, Omit<FormActions, 'openForm'>> = {
    draft: {
      primaryAction: { ...edit, label: 'Keep editing' },
      menuActions: [edit, duplicate, share, archive, remove],
    },
    published: {
      primaryAction: launch,
      menuActions: [edit, fillIn, responses, duplicate, share, backUp, retention, archive, remove],
    },
    archived: {
      primaryAction: responses,
      menuActions: [edit, duplicate, share, backUp, retention, unarchive, remove],
    },
  };
  return { openForm: edit.onPress, ...actionsByStatus[status] };
}
