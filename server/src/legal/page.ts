import { countOf } from '@mens-social/core/text';
import type { Settings } from '../settings';

export const HTML = 'text/html; charset=utf-8';

export const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const contactHtml = ({ operatorContact }: Settings): string =>
  operatorContact
    ? `Contact: <strong><bdi>${escapeHtml(operatorContact)}</bdi></strong>`
    : 'Write from Profile, Support in the app, or ask the person who gave you its address.';

export const reportAnswerHtml = ({ reportResponseHours }: Settings): string =>
  reportResponseHours
    ? `The operator answers each report within ${countOf(reportResponseHours, 'hour')}.`
    : 'This server keeps reports but alerts nobody to them, so tell the operator yourself as well.';

/** A page that anyone can read, with no script. `body` is HTML. */
export const publicPage = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Christian Men's Social</title>
<style>
  body { margin: auto; max-width: 40rem; padding: 2rem 1.25rem 3rem; overflow-wrap: anywhere; }
  html { color-scheme: dark; background: #0A0520; color: #F5F0FF; font: 1rem/1.6 system-ui, sans-serif; }
  header a { color: #C5B8E0; font-size: 0.8rem; letter-spacing: 0.12em; text-decoration: none; text-transform: uppercase; }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2; }
  h1 { margin-top: 0; }
  h2 { margin-top: 2rem; color: #F4A429; font-size: 1.3rem; }
  ul { padding-left: 1.25rem; }
  li { margin: 0.5rem 0; }
  a { color: #FFD700; }
  nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; margin-top: 2.5rem; border-top: 1px solid #6B3FA0; }
  header a, nav a { display: inline-block; padding: 0.75rem 0; }
  form { display: grid; gap: 1rem; padding: 1.25rem; border-radius: 24px; background: #1E1340; }
  input, button { box-sizing: border-box; width: 100%; min-height: 3.5rem; padding: 0 1rem; font: inherit; }
  input { border: 1px solid #9D8FBF; border-radius: 16px; background: #0A0520; color: inherit; }
  button { border: 0; border-radius: 2rem; background: #F4A429; color: #2D1B69; font-weight: 700; cursor: pointer; }
  .tick { display: flex; align-items: center; gap: 0.75rem; }
  .tick input { flex: none; width: 1.5rem; min-height: 2.75rem; accent-color: #F4A429; }
  [role=alert] { margin: 0; color: #FFB4B4; }
</style>
</head>
<body>
<header><a href="/">Christian Men's Social</a></header>
<main>
<h1>${title}</h1>
${body}
</main>
<nav aria-label="Policies">
<a href="/privacy">Privacy</a> <a href="/terms">Terms</a> <a href="/child-safety">Child safety</a> <a href="/delete-account">Delete account</a>
</nav>
</body>
</html>
`;
