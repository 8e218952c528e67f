import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/useServices';
import { readAttachmentDataUri } from './attachments';

/** Loads an attachment as a data URI for `Image`. It loads nothing if `attachmentPath` is null. */
export function useAttachmentUri(attachmentPath: string | null): UseQueryResult<string> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['attachment', attachmentPath],
    queryFn:
      attachmentPath === null ? skipToken : () => readAttachmentDataUri(files, attachmentPath),
    // An attachment's content never changes.
    staleTime: 'static',
  });
}
