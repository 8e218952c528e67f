import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListSkeleton } from './Skeleton';
import { StateView } from './StateView';

interface QueryViewProps<TData> {
  query: Pick<UseQueryResult<TData>, 'data' | 'isError'> & { refetch(): unknown };
  /** Completes "Couldn’t load …", such as `your forms`. */
  subject: string;
  skeleton?: ReactNode;
  children(data: TData): ReactNode;
}

/** Renders the loading state, the error state or the data of `query`. */
export function QueryView<TData>(props: QueryViewProps<TData>): ReactNode {
  const { query, subject, skeleton = <ListSkeleton />, children } = props;
  // Data takes precedence, so that a failed refetch does not unmount a screen with typed input.
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return skeleton;
  }
  return (
    <StateView
      kind="error"
      title={`Couldn’t load ${subject}`}
      message="Nothing was changed or lost. If it happens again, restart the app."
      action={{ label: 'Try again', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
