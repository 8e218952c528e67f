import { isBackupReminderDue, MAX_RETENTION_GAP_DAYS } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useForm } from '../../queries/formQueries';
import { usePreferences, useUpdatePreferences } from '../../queries/usePreferences';
import { useServices } from '../../services/useServices';
import { formatCount, Notice } from '../../ui';
import { useRetentionStates } from './retention/useRetentionStates';
import { useBackupBacklog } from './useBackupBacklog';

export function BackupNotices(): ReactNode {
  const pausedStates = useRetentionStates().data?.filter(({ status }) => status === 'paused');
  return (
    <>
      {pausedStates?.map(({ formId }) => (
        <PausedRetentionNotice key={formId} formId={formId} />
      ))}
      <BackupReminder />
    </>
  );
}

function PausedRetentionNotice({ formId }: { formId: string }): ReactNode {
  const navigation = useAppNavigation();
  const form = useForm(formId).data;
  if (!form) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title="Auto-delete is paused"
      message={`It last ran for “${form.title}” more than ${MAX_RETENTION_GAP_DAYS} days ago. Nothing is deleted until you confirm.`}
      actions={[{ label: 'Review', onPress: () => navigation.navigate('Retention', { formId }) }]}
    />
  );
}

function BackupReminder(): ReactNode {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const dismissedAt = usePreferences().backupReminderDismissedAt;
  const preferencesUpdate = useUpdatePreferences();
  const backlog = useBackupBacklog().data;
  if (backlog === undefined || !isBackupReminderDue({ ...backlog, dismissedAt }, clock.getTime())) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="content-save-outline"
      title="Time for a backup"
      message={`This device holds the only copy of ${formatCount(backlog.responseCount, 'response')}.`}
      actions={[{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }]}
      onDismiss={() => preferencesUpdate.mutate({ backupReminderDismissedAt: clock.getTime() })}
    />
  );
}
