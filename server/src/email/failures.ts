import { z } from 'zod';

/** What nodemailer puts on an error when the mail server answered. */
const refusalSchema = z.object({ command: z.string(), response: z.string(), responseCode: z.number() });

/** The enhanced status (RFC 3463) that most servers put after the reply code, as in "550 5.1.1". */
const ENHANCED_STATUS = /^\d{3}[ -](\d\.\d+\.\d+)/;
const BAD_MAILBOX = /^5\.(1\.([0-46]|10)|2\.1)$/;
const ABOUT_THE_SENDER = /relay|sender|auth|quota|limit/i;

/**
 * - `bad address`: the server will never take mail for him. A refusal of the operator's own account comes at the same
 *   step, and must not turn everyone's email off.
 * - `refused`: it was not delivered, and can be tried again.
 * - `no answer`: it may have been delivered.
 */
export function failureOf(error: unknown): 'bad address' | 'refused' | 'no answer' {
  const refusal = refusalSchema.safeParse(error).data;
  if (!refusal) return 'no answer';
  const { command, response, responseCode } = refusal;
  if (command !== 'RCPT TO' || ![550, 551, 553].includes(responseCode)) return 'refused';
  const status = ENHANCED_STATUS.exec(response)?.[1];
  return (status ? BAD_MAILBOX.test(status) : !ABOUT_THE_SENDER.test(response)) ? 'bad address' : 'refused';
}
