import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { logError } from '../../../logError';
import { useCancellableTask, type CancellableTask } from '../../../queries/useCancellableTask';
import type { PickedFile } from '../../../services/system';
import { useServices } from '../../../services/useServices';
import { deleteBackupCopy, openBackup, type OpenRequest } from '../files/openBackup';
import type { RestorePlan, RestoreRefusal } from '../files/planRestore';

interface RestoreState {
  /** Absent before a file is picked and after it is restored. */
  file: PickedFile | undefined;
  /** The outcome of the last attempt to open `file`. */
  openResult: RestorePlan | RestoreRefusal | undefined;
  openTask: CancellableTask<OpenRequest>;
  pickFile(): void;
  isPicking: boolean;
  hasPickerFailed: boolean;
  releaseFile(): void;
}

export function useRestore(): RestoreState {
  const services = useServices();
  const [file, setFile] = useState<PickedFile>();
  const [openResult, setOpenResult] = useState<RestorePlan | RestoreRefusal>();
  const openTask = useCancellableTask({
    runTask: (request: OpenRequest, control) => openBackup(services, request, control),
    onSuccess: (result) => setOpenResult(result),
  });
  const picker = useMutation({
    mutationFn: () => services.pickers.pickDocument(),
    onSuccess(pickedFile) {
      if (pickedFile !== undefined) {
        setFile(pickedFile);
        setOpenResult(undefined);
        openTask.startTask({ archivePath: pickedFile.path });
      }
    },
  });
  useBackupCopyLifetime(file?.path);

  return {
    file,
    openResult,
    openTask,
    pickFile: () => picker.mutate(),
    isPicking: picker.isPending,
    hasPickerFailed: picker.isError,
    releaseFile: () => setFile(undefined),
  };
}

/** Protects the temporary files from retention, and deletes them when the screen is done with them. */
function useBackupCopyLifetime(archivePath: string | undefined): void {
  const { files, temporaryDirectoryLock } = useServices();

  useEffect(() => {
    const acquisition = temporaryDirectoryLock.acquireShared();
    return () => void acquisition.then((releaseLock) => releaseLock());
  }, [temporaryDirectoryLock]);

  useEffect(() => {
    if (archivePath === undefined) {
      return undefined;
    }
    return () => {
      deleteBackupCopy(files, archivePath).catch((error: unknown) =>
        logError('Deleting a backup copy failed', error),
      );
    };
  }, [files, archivePath]);
}
