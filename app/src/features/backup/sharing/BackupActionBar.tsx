import type { ReactNode } from 'react';
import type { ShareTask } from '../../../storage/useShareTask';
import { TaskActionBar } from '../../../ui';
import { BackupLimitError, type BackupRequest } from '../files/shareBackup';
import { SIZE_LIMIT_TEXT } from '../sizeLimitText';

interface BackupActionBarProps {
  task: ShareTask<BackupRequest>;
  label: string;
  onPress(): void;
}

export function BackupActionBar({ task, label, onPress }: BackupActionBarProps): ReactNode {
  return (
    <TaskActionBar
      task={task}
      warning={task.warning}
      progressLabel="Preparing the file"
      errorTitle="Couldn’t create the file"
      errorMessage={
        task.error instanceof BackupLimitError
          ? `${SIZE_LIMIT_TEXT} Back up one form at a time, or export and delete older responses.`
          : 'Your data is safe. Free some storage and try again.'
      }
      action={{ label, icon: 'tray-arrow-up', onPress }}
    />
  );
}
