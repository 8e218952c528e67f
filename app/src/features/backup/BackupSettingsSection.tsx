import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { usePreferences } from '../../queries/usePreferences';
import { useServices } from '../../services/useServices';
import { formatCount, formatRelativeTime, ListRow, ListSection, Text } from '../../ui';
import { formatByteCount } from './formatByteCount';
import { DeviceNameRow } from './settings/DeviceNameRow';
import { useStorageByteCount } from './settings/useStorageByteCount';
import { useBackupBacklog } from './useBackupBacklog';

export function BackupSettingsSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <ListSection title="Backup">
        <BackupRow />
        <ListRow
          title="Restore from a file"
          description="Add a backup or a shared form."
          onPress={() => navigation.navigate('Restore')}
        />
      </ListSection>
      <ListSection title="This device">
        <DeviceNameRow />
        <StorageRow />
      </ListSection>
    </>
  );
}

function BackupRow(): ReactNode {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const { lastBackupAt } = usePreferences();
  const backlogCount = useBackupBacklog().data?.responseCount ?? 0;
  const lastBackup = `Last backup: ${lastBackupAt === null ? 'never' : formatRelativeTime(lastBackupAt, clock)}`;
  const backlog = `${formatCount(backlogCount, 'response')} not backed up`;
  return (
    <ListRow
      title="Back up"
      description={backlogCount === 0 ? lastBackup : `${lastBackup}\n${backlog}`}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}

function StorageRow(): ReactNode {
  const { data: byteCount, isError } = useStorageByteCount();
  const placeholder = isError ? 'Unknown' : 'Measuring…';
  return (
    <ListRow
      title="Storage used"
      trailing={
        <Text variant="labelLarge" color="onSurfaceVariant">
          {byteCount === undefined ? placeholder : formatByteCount(byteCount)}
        </Text>
      }
    />
  );
}
