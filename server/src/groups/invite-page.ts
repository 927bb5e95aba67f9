import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, normaliseCode } from '@mens-social/core/groups';

const CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #0a0520; color: #f5f0ff;
    font: 16px/1.6 system-ui, sans-serif; text-align: center }
  main { box-sizing: border-box; width: min(100%, 420px); padding: 24px 20px }
  h1 { font: 700 2rem/1.2 Georgia, serif }
  p { color: #c5b8e0 }
  .code { padding: 20px 0; border: 1px solid #f4a42959; border-radius: 24px; background: #1e1340; color: #f4a429;
    font-size: 2rem; font-weight: 700; letter-spacing: 0.25em; text-indent: 0.25em; user-select: all }
  a { display: block; margin-top: 16px; padding: 15px; border: 1px solid #f4a429; border-radius: 28px; color: #f4a429;
    font-weight: 600; text-decoration: none }
  a.first { background: linear-gradient(90deg, #f4a429, #ffd700); color: #2d1b69 }`;

const invitation = (code: string): string => `
  <h1>You are invited to a group</h1>
  <p>Check in each day and keep one another sharp, on Christian Men's Social.</p>
  <p class="code">${code}</p>
  <a class="first" href="menssocial://join/${code}">Open in the app</a>
  <a href="../?join=${code}">Continue in the browser</a>`;

const DAMAGED = `
  <h1>This invite link is not complete</h1>
  <p>Ask your friend to send it again, or to tell you the group's ${INVITE_CODE_LENGTH}-character code.</p>
  <a href="../">Continue in the browser</a>`;

/** The page at `/join/CODE`. It looks nothing up, so it cannot be used to guess codes, and echoes only a well-formed one. */
export function invitePage(typed: string): string {
  const code = normaliseCode(typed);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Join a group on Christian Men's Social</title>
<style>${STYLE}</style>
<main>${CODE.test(code) ? invitation(code) : DAMAGED}</main>
</html>`;
}
