import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '@/api/errors';
import { Button } from './Button';
import { Text } from './Text';
import { colors } from '@/theme';

type PagedQuery = UseInfiniteQueryResult<unknown[]>;

/** A list's `onEndReached`. The list calls it only once per length, so a call during a refresh is kept until after. */
export function useNextPage({ data, hasNextPage, isFetching, isError, fetchNextPage }: PagedQuery): () => void {
  const length = data?.length;
  const [reachedAt, setReachedAt] = useState<number>();
  const due = hasNextPage && reachedAt === length && !isFetching && !isError;
  useEffect(() => {
    if (due) void fetchNextPage();
  }, [due, fetchNextPage]);
  return () => setReachedAt(length);
}

/** The foot of a paged list: more is coming, or why it is not. */
export function NextPage({ query }: { query: PagedQuery }): ReactElement | null {
  if (!query.hasNextPage) return null;
  if (query.isFetching || !query.isError) return <ActivityIndicator aria-label="Loading more" color={colors.gold} />;
  return (
    <>
      <Text variant="small" color="secondary" align="center">
        {describeError(query.error)}
      </Text>
      <Button variant="text" label="Load more" onPress={() => void query.fetchNextPage()} />
    </>
  );
}
