import { describeError } from '../../api/errors';
import { toast } from '../../components/toast';

/** Lets work run that has no form of its own to show a failure in. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) => toast(describeError(error), { tone: 'error' }));
}
