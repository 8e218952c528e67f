import { useCancellableTask, type CancellableTask } from '../../../queries/useCancellableTask';
import { useServices } from '../../../services/useServices';
import { useOverlayExit, useSnackbar } from '../../../ui';
import { shareBackup, type BackupRequest } from '../files/shareBackup';

export function useBackupTask(successMessage: string): CancellableTask<BackupRequest> {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { waitForOverlayExit } = useOverlayExit();
  return useCancellableTask({
    async runTask(request: BackupRequest, control) {
      await waitForOverlayExit();
      return shareBackup(services, request, control);
    },
    onSuccess(outcome) {
      if (outcome === 'shared') {
        showSnackbar(successMessage);
      }
    },
  });
}
