import { errorCode } from '../errors';
import { reachMailServer } from '../mail';
import type { Check } from './finding';

const WAIT_MS = 10_000;

/** Connects and signs in, and sends nothing. The mail server's own words are left out: they may repeat the password. */
export const checkMail: Check = async ({ smtpUrl }) => {
  if (!smtpUrl)
    return [
      {
        saw: 'No email is sent, so members cannot reset a password alone, and you do not hear of reports.',
        remedy: 'Set SMTP_URL, such as smtps://user:password@mail.example.org.',
      },
    ];
  const { host, username } = new URL(smtpUrl);
  try {
    await reachMailServer(smtpUrl);
    return [{ saw: username ? `${host} accepts the sign-in.` : `${host} answers. SMTP_URL names no user to sign in.` }];
  } catch (error) {
    return [
      errorCode(error) === 'EAUTH'
        ? {
            saw: `${host} refused the sign-in.`,
            remedy: 'Check the user and password in SMTP_URL. Write @ in them as %40, # as %23 and / as %2F.',
          }
        : {
            saw: `No connection could be made to ${host} (${errorCode(error)}).`,
            remedy: 'Check the host and port in SMTP_URL: smtps:// is for port 465, and smtp:// for 587.',
          },
    ];
  }
};

export const checkPublicAddress: Check = async ({ publicUrl }) => {
  if (!publicUrl)
    return [{ saw: 'PUBLIC_URL is not set.', remedy: 'Set it to the address that members open, for invite links.' }];
  let response;
  try {
    response = await fetch(`${publicUrl}/health`, { redirect: 'manual', signal: AbortSignal.timeout(WAIT_MS) });
  } catch (error) {
    const reason = (error instanceof Error && errorCode(error.cause)) || 'no answer';
    return [
      {
        saw: `${publicUrl} cannot be reached (${reason}).`,
        remedy: 'Check that the name points at this machine and that ports 80 and 443 are open: journalctl -u caddy',
      },
    ];
  }
  await response.body?.cancel();
  // Every answer of this server has that header. A parked domain or the proxy's welcome page does not.
  if (response.ok && response.headers.has('x-server-time')) return [{ saw: `${publicUrl} answers.` }];
  return [
    response.status >= 500
      ? {
          saw: `${publicUrl} answers with error ${response.status}.`,
          remedy: 'See why the server is down: journalctl -u mens-social',
        }
      : {
          saw: `Something other than this server answers at ${publicUrl} (status ${response.status}).`,
          remedy: 'Check that PUBLIC_URL and the Caddyfile have the same name, and reload Caddy.',
        },
  ];
};
