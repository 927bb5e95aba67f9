import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SkeletonList } from './Skeleton';
import { ErrorState } from './States';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch: () => unknown };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's four states: skeleton, error with retry, empty and content. Whatever is cached comes first. */
export function QueryView<Data>({ query, isEmpty, empty, skeleton, children }: Props<Data>): ReactNode {
  const { data, error, fetchStatus } = query;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (error && fetchStatus === 'idle') return <ErrorState error={error} onRetry={() => void query.refetch()} />;
  return skeleton ?? <SkeletonList />;
}
