import type { Comment } from '@mens-social/core/checkins/schemas';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type RefObject } from 'react';

/** Loads pages until one holds the comment, and scrolls to it once. Answers the list's `onLoad`. */
export function useScrollToComment(
  list: RefObject<FlashListRef<Comment> | null>,
  { data, hasNextPage, isFetching, isError, fetchNextPage }: UseInfiniteQueryResult<Comment[]>,
  commentId: string | undefined,
): () => void {
  const [drawn, setDrawn] = useState(false);
  const shownId = useRef<string>(undefined);
  const index = data?.findIndex(({ id }) => id === commentId) ?? -1;

  const needsMore = commentId !== undefined && index < 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, data, fetchNextPage]);

  useEffect(() => {
    if (!drawn || index < 0 || shownId.current === commentId) return;
    shownId.current = commentId;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [drawn, index, commentId, list]);

  return () => setDrawn(true);
}
