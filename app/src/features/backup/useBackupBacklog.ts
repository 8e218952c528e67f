import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getBackupBacklog, type BackupBacklog } from '../../database/formBackups';
import { useServices } from '../../services/useServices';

export function useBackupBacklog(): UseQueryResult<BackupBacklog> {
  const { database } = useServices();
  return useQuery({ queryKey: ['backupBacklog'], queryFn: () => getBackupBacklog(database) });
}
