import type { Settings } from '../settings';

/** A sentence to end a message with. */
export function contactOperator({ operatorContact }: Settings): string {
  return `Contact whoever runs this server${operatorContact ? `: ${operatorContact}` : '.'}`;
}
