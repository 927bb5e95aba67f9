import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Context } from './context';
import { errorCode } from './errors';
import type { Settings } from './settings';

const SMTP_PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export const mailFolder = ({ dataDir }: Settings): string => join(dataDir, 'mail');

/** Connects to SMTP_URL and signs in, and sends nothing. */
export const reachMailServer = (url: string): Promise<unknown> => createTransport({ url, ...SMTP_PATIENCE }).verify();

/** Sends through SMTP_URL or, without one, saves an `.eml` file for the operator to pass on. */
export async function sendMail(
  ctx: Context,
  to: { id: string; email: string },
  subject: string,
  text: string,
  headers?: Record<string, string>,
): Promise<void> {
  const { smtpUrl, mailFrom } = ctx.settings;
  const mail = {
    from: { name: "Christian Men's Social", address: mailFrom },
    to: { name: '', address: to.email },
    subject,
    text,
    headers,
  };
  if (smtpUrl) return void (await createTransport({ url: smtpUrl, ...SMTP_PATIENCE }).sendMail(mail));

  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(mail);
  const folder = mailFolder(ctx.settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, `${ctx.now()}_${to.id}.eml`), message, { mode: 0o600 });
}

export async function removeSavedMail(
  ctx: Context,
  matches: (mail: { savedAt: number; userId: string }) => boolean,
): Promise<void> {
  const folder = mailFolder(ctx.settings);
  const names = await readdir(folder).catch((error: unknown) =>
    errorCode(error) === 'ENOENT' ? [] : Promise.reject(error),
  );
  for (const name of names) {
    const [, savedAt, userId] = /^(\d+)_(.+)\.eml$/.exec(name) ?? [];
    if (userId && matches({ savedAt: Number(savedAt), userId })) await rm(join(folder, name), { force: true });
  }
}
