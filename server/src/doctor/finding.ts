import type { Settings } from '../settings';

/** What a check saw. One with a `remedy` is a problem. Neither text may repeat a password. */
export interface Finding {
  saw: string;
  remedy?: string;
}

export type Check = (settings: Settings) => Finding[] | Promise<Finding[]>;
