import { once } from 'node:events';
import type { Socket } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../../../scripts/free-port';

export const codeIn = (text: string) => /\b\d{8}\b/.exec(text)![0];

/** A real SMTP server on loopback, which is down until `start`. */
export async function mailServer() {
  const port = await freePort();
  const received: { to: string[]; subject: string; text: string; headers: Record<string, string> }[] = [];
  let smtp: InstanceType<typeof SMTPServer> | undefined;
  const sockets = new Set<Socket>();
  const mail = {
    url: `smtp://127.0.0.1:${port}`,
    received,
    /** A message is accepted only once this has resolved. */
    gate: Promise.resolve(),
    /** The reply with which it refuses each of these recipients, such as "550 5.1.1 No such user". */
    refusals: new Map<string, string>(),
    /** It keeps each message, and then hangs up without saying so. */
    hangsUp: false,
    async start() {
      smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo({ address }, _session, done) {
          const reply = mail.refusals.get(address);
          done(reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }));
        },
        async onData(stream, session, done) {
          const { subject, text, headerLines } = await simpleParser(stream);
          const headers = Object.fromEntries(
            headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
          );
          await mail.gate;
          received.push({ to: session.envelope.rcptTo.map(({ address }) => address), subject, text, headers });
          if (mail.hangsUp) sockets.forEach((socket) => socket.destroy());
          else done();
        },
      });
      smtp.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
      await once(smtp.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise<void>((resolve) => (smtp ? smtp.close(resolve) : resolve())),
  };
  return mail;
}
