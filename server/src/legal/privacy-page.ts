import type { Settings } from '../settings';

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Says what the code does: change it with any change to what is stored, shown or erased. */
export function privacyPage({ operatorContact }: Settings): string {
  const contact = operatorContact
    ? `Contact: <strong>${escapeHtml(operatorContact)}</strong>`
    : 'Ask the person who gave you its address, or write from Profile, Support in the app.';

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy and Terms · Christian Men's Social</title>
<style>
  body { margin: 0; background: #0A0520; color: #F5F0FF; font: 1rem/1.6 system-ui, sans-serif; }
  main { max-width: 40rem; margin: auto; padding: 2rem 1.25rem 4rem; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2; }
  h2 { margin-top: 2rem; color: #F4A429; font-size: 1.3rem; }
  ul { padding-left: 1.25rem; }
  li { margin: 0.5rem 0; }
  a { color: #FFD700; }
</style>
</head>
<body>
<main>
<h1>Privacy and Terms</h1>
<p>This copy of Christian Men's Social is run by its own operator, who holds your data. ${contact}</p>

<h2>What is collected</h2>
<p>All of it is linked to your account.</p>
<ul>
<li><strong>Contact information:</strong> your display name and email address. Your password is kept only as a hash.</li>
<li><strong>What you add:</strong> notes, habits, groups, check-ins, comments, sharpens, photos, reports, blocks and support messages. Location and camera details are removed from photos.</li>
<li><strong>Identifiers:</strong> an account id, a sign-in token for each device, and a hash of each network address that you signed in from in the last 90 days, which keeps strangers from locking you out.</li>
<li><strong>Usage:</strong> the days you read the verse, your check-ins, your timezone and settings, when you last used the app, and its version.</li>
</ul>
<p>There is no advertising, analytics or tracking.</p>

<h2>Who sees it</h2>
<ul>
<li>The app shows your notes, personal habits and reading to you alone, and never shows your email to other members.</li>
<li>Members of your groups see your name, photo, check-ins, comments, sharpens and points. Admins see your name and photo when you ask to join.</li>
<li>The operator reads support messages and reported posts. Data is not end-to-end encrypted, so whoever controls the server could read its database, and so could the hosting, storage and mail services that he uses, for their part.</li>
</ul>

<h2>Your copy, and deleting your account</h2>
<p>Profile, Download my data gives you your data as a file. It lists your photos, and does not hold the pictures themselves.</p>
<p>To delete your account, choose Profile, Delete account. You need no phone: <a href="/">open the app in this browser</a> and sign in. Your data is erased at once. Your comments stay under the name "Deleted user" unless you choose to erase them too, and groups that you created pass to their other members. Backups hold older data until the operator discards them.</p>

<h2>Terms</h2>
<ul>
<li>Post only what you have the right to share. Abuse, harassment, hate, sexual content and anything unlawful are not tolerated.</li>
<li>You can report a check-in, comment or member, and block a member. The operator may remove posts and suspend accounts.</li>
<li>What you write stays yours. You let the operator store it and show it as this page describes.</li>
<li>The service is offered as it is, with no guarantee that it will always be available.</li>
</ul>
</main>
</body>
</html>
`;
}
