import type { ReactElement } from 'react';
import { ExplainedError } from '../../api/errors';
import { SkeletonList } from '../../components/Skeleton';
import { ErrorState } from '../../components/States';
import { type NotebookState, openNotebook } from '../../store/notebook';

const UNREADABLE = new ExplainedError('This phone’s storage could not be read.');

/** Stands in for anything that needs the notebook, until it has loaded. */
export function NotebookUnread({ status }: Pick<NotebookState, 'status'>): ReactElement {
  return status === 'failed' ? <ErrorState error={UNREADABLE} onRetry={openNotebook} /> : <SkeletonList rows={3} />;
}
