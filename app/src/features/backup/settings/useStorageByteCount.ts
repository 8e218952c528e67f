import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { getDatabaseByteCount } from '../../../database/getDatabaseByteCount';
import { useFormSummaries } from '../../../queries/formQueries';
import { useServices } from '../../../services/useServices';
import { ATTACHMENT_DIRECTORY, resolveDataPath } from '../../../storage/attachments';

export function useStorageByteCount(): UseQueryResult<number> {
  const { database, files } = useServices();
  const responseCounts = useFormSummaries().data?.map((form) => form.responseCount);
  return useQuery({
    // Listing every attachment is slow, so it repeats only when a form or response comes or goes.
    queryKey: ['storageByteCount', responseCounts],
    staleTime: 'static',
    placeholderData: keepPreviousData,
    async queryFn() {
      const attachments = await files.listDirectory(resolveDataPath(files, ATTACHMENT_DIRECTORY));
      return (await getDatabaseByteCount(database)) + sumBy(attachments, (file) => file.byteCount);
    },
  });
}
