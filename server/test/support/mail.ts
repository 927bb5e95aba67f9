import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/free-port';

export const codeIn = (text: string) => /\b\d{8}\b/.exec(text)![0];

/** A real SMTP server on loopback, which is down until `start`. */
export async function mailServer() {
  const port = await freePort();
  const received: { to: string[]; subject: string; text: string }[] = [];
  let smtp: InstanceType<typeof SMTPServer> | undefined;
  const mail = {
    url: `smtp://127.0.0.1:${port}`,
    received,
    /** A message is accepted only once this has resolved. */
    gate: Promise.resolve(),
    async start() {
      smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, session, done) {
          const { subject, text } = await simpleParser(stream);
          await mail.gate;
          received.push({ to: session.envelope.rcptTo.map(({ address }) => address), subject, text });
          done();
        },
      });
      await once(smtp.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise<void>((resolve) => (smtp ? smtp.close(resolve) : resolve())),
  };
  return mail;
}
