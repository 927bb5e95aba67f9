import { MINUTE_MS } from '@mens-social/core/days';
import { http } from './client';

export const emailApi = {
  /** Refused with `email_unconfirmed` until he has entered a code. */
  turnOn: (): Promise<unknown> => http.patch('/me/settings', { emailOn: true }),
  /** The answer waits for the mail server. */
  sendCode: (): Promise<unknown> => http.post('/me/email/verify', {}, { timeout: MINUTE_MS }),
};
