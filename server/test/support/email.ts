import { onTestFinished } from 'vitest';
import { codeIn, mailServer } from './mail';
import { ok, startServer, type Member } from './server';

export const SITE = 'https://men.example.org';
export const NO_REMINDERS = { verseReminderOn: false, nudgesOn: false, groupReminderOn: false };

/** A server that offers email, with its mail server. It starts at 05:00 UTC on Wednesday 10 June 2026. */
export async function serverWithMail(env: Record<string, string> = {}) {
  const smtp = await mailServer();
  await smtp.start();
  const server = await startServer({
    now: '2026-06-10T05:00:00Z',
    env: { SMTP_URL: smtp.url, PUBLIC_URL: SITE, ...env },
  });
  onTestFinished(() => server.close().then(smtp.stop));

  async function confirm(man: Member) {
    await ok(man.post('/me/email/verify', {}));
    await ok(man.post('/me/email/confirm', { code: codeIn(smtp.received.pop().text) }));
  }

  /** Runs the minute's check at a time such as `10T07:00` (June, UTC), and takes the emails that have come. */
  async function mailAt(time: string) {
    server.clock.set(`2026-06-${time}:20Z`);
    await server.ctx.write((trx) => trx.deleteFrom('jobs').where('name', '=', 'email').execute());
    await server.runJobs();
    return smtp.received.splice(0);
  }

  return {
    server,
    smtp,
    confirm,
    mailAt,
    subjectsAt: async (time: string) => (await mailAt(time)).map(({ subject }) => subject),
    async subscriber(settings = {}, details = {}) {
      const man = await server.signUp(details);
      await confirm(man);
      await ok(man.patch('/me/settings', { emailOn: true, ...settings }));
      return man;
    },
  };
}

export const emailIsOn = async (man: Member) => (await ok(man.get('/me/settings'))).emailOn;
