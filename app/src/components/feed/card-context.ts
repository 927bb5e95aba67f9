import type { Day } from '@mens-social/core/days';
import type { ShortName } from '@/components/groups/names';

/** What a card needs to know of its group and screen. */
export interface CardContext {
  isAdmin: boolean;
  finished: boolean;
  /** The first day whose check-in he can still edit. */
  editableFrom?: Day;
  /** Given where cards preview their latest comment. */
  nameOf?: ShortName;
}
