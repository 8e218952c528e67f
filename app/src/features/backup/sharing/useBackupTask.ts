import { useServices } from '../../../services/useServices';
import { useShareTask, type ShareTask } from '../../../storage/useShareTask';
import { useOverlayExit } from '../../../ui';
import { shareBackup, type BackupRequest } from '../files/shareBackup';

export function useBackupTask(successMessage: string): ShareTask<BackupRequest> {
  const services = useServices();
  const { waitForOverlayExit } = useOverlayExit();
  return useShareTask(successMessage, async (request: BackupRequest, control) => {
    await waitForOverlayExit();
    return shareBackup(services, request, control);
  });
}
