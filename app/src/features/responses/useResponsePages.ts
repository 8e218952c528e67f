import type { FormResponse, FormVersion, ResponseQuery } from '@form-kiosk/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listFormVersions } from '../../database/formVersions';
import { getResponsePage } from '../../database/responseSearch';
import type { ResponseCursor, ResponsePage } from '../../database/responseSearch';
import { useServices } from '../../services/useServices';

export interface LoadedResponses {
  /** The query that produced `responses`. It lags behind the requested one while that loads. */
  query: ResponseQuery;
  responses: FormResponse[];
  versions: FormVersion[];
}

export type ResponsePages = UseInfiniteQueryResult<LoadedResponses>;

type LoadedPage = ResponsePage & LoadedResponses;

export function useResponsePages(query: ResponseQuery): ResponsePages {
  const { database } = useServices();

  async function loadPage(cursor: ResponseCursor | undefined): Promise<LoadedPage> {
    const page = await getResponsePage(database, query, cursor);
    const versions = cursor === undefined ? await listFormVersions(database, query.formId) : [];
    return { ...page, query, versions };
  }

  return useInfiniteQuery({
    queryKey: ['responsePages', query],
    queryFn: ({ pageParam }: { pageParam: ResponseCursor | undefined }) => loadPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // The detail screen shares the pages that the list below it has loaded.
    refetchOnMount: false,
  });
}

/** The result has the first page's `query` and `versions`. */
function mergePages({ pages }: InfiniteData<LoadedPage>): LoadedResponses {
  return pages.reduce((merged, page) => ({
    ...merged,
    responses: merged.responses.concat(page.responses),
  }));
}
