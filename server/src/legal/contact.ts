import type { Settings } from '../settings';

/** How to reach the operator, as the last sentence of a message. */
export function contactOperator({ operatorContact }: Settings): string {
  return operatorContact
    ? `Contact whoever runs this server: ${operatorContact}`
    : 'Ask the person who gave you this app how to reach whoever runs its server.';
}
