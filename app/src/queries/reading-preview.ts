import type { ReadingPreview } from '@mens-social/core/groups/readings';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError, describeError } from '@/api/errors';
import { fetchReadingPreview, type PreviewRequest } from '@/api/groups';

const TYPING_PAUSE_MS = 400;

export interface Preview {
  /** While `loading`, these are the days of what he typed before. */
  days?: ReadingPreview;
  loading: boolean;
  /** Why the server would not accept the reading. */
  refusal?: string;
  /** Why there is no answer, as when he is offline. */
  failure?: string;
}

/** The days that a reading would have. It asks once he pauses in his typing. */
export function useReadingPreview(request: PreviewRequest | null): Preview {
  const typed = JSON.stringify(request);
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const asked: PreviewRequest | null = JSON.parse(settled);
  const { data, error, isPending, isPlaceholderData } = useQuery({
    queryKey: ['reading-preview', asked],
    queryFn: asked ? () => fetchReadingPreview(asked) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  if (!request) return { loading: false };
  if (typed !== settled || !error) return { days: data, loading: typed !== settled || isPending || isPlaceholderData };
  const refused = error instanceof ApiError && error.status === 400;
  return { loading: false, [refused ? 'refusal' : 'failure']: describeError(error) };
}
