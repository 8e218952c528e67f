import { useEffect } from 'react';
import type { ResponsePages } from './useResponsePages';

export interface AdjacentResponses {
  /** The row above, which is newer. */
  previousId?: string;
  nextId?: string;
}

/** Finds the neighbours of `responseId`, and loads the next page if it is the last loaded row. */
export function useAdjacentResponses(
  pages: ResponsePages,
  responseId: string | undefined,
): AdjacentResponses {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = pages;
  const responses = data?.responses ?? [];
  const index = responses.findIndex(({ id }) => id === responseId);
  const shouldLoadPage = index === responses.length - 1 && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldLoadPage) {
      void fetchNextPage();
    }
  }, [shouldLoadPage, fetchNextPage]);

  if (index === -1) {
    return {};
  }
  return { previousId: responses[index - 1]?.id, nextId: responses[index + 1]?.id };
}
