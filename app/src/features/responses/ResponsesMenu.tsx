import type { ResponseQuery } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { listMatchingResponseIds } from '../../database/responseSearch';
import { logError } from '../../logError';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { MenuButton, useSnackbar, type MenuItem } from '../../ui';
import { DeleteResponsesDialog } from './DeleteResponsesDialog';

interface ResponsesMenuProps {
  query: ResponseQuery;
  isFiltered: boolean;
}

export function ResponsesMenu({ query, isFiltered }: ResponsesMenuProps): ReactNode {
  const { formId } = query;
  const { database } = useServices();
  const { navigate } = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [idsToDelete, setIdsToDelete] = useState<string[]>();

  // The ids are read before the confirmation, so that exactly the stated number is deleted.
  async function requestDeletion(): Promise<void> {
    try {
      const responseIds = await listMatchingResponseIds(database, query);
      if (responseIds.length === 0) {
        showSnackbar('No responses match, so there is nothing to delete.');
      } else {
        setIdsToDelete(responseIds);
      }
    } catch (error) {
      logError('Listing the matching responses failed', error);
      showSnackbar('Couldn’t count the responses. Nothing was deleted.');
    }
  }

  const items: MenuItem[] = [
    {
      label: 'Back up',
      icon: 'content-save-outline',
      onPress: () => navigate('Backup', { formId }),
    },
    { label: 'Auto-delete', icon: 'timer-sand', onPress: () => navigate('Retention', { formId }) },
    {
      label: isFiltered ? 'Delete all that match' : 'Delete all responses',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => void requestDeletion(),
    },
  ];
  return (
    <>
      <MenuButton label="More actions" items={items} />
      <DeleteResponsesDialog
        responseIds={idsToDelete}
        onDismiss={() => setIdsToDelete(undefined)}
      />
    </>
  );
}
