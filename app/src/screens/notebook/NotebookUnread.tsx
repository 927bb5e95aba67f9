import type { ReactElement } from 'react';
import { ExplainedError } from '@/api/errors';
import { SkeletonList } from '@/components/common/Skeleton';
import { ErrorState } from '@/components/common/States';
import { type NotebookState, openNotebook } from '@/store/notes/notebook';

const UNREADABLE = new ExplainedError('This phone’s storage could not be read.');

/** Stands in for anything that needs the notebook, until it has loaded. */
export function NotebookUnread({ status }: Pick<NotebookState, 'status'>): ReactElement {
  return status === 'failed' ? <ErrorState error={UNREADABLE} onRetry={openNotebook} /> : <SkeletonList rows={3} />;
}
