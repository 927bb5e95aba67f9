// An invite link answers with the app's page and the invitation already in it. A man can read that while the app
// loads, and a messenger, which runs no script, makes its card from it.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { latestDayOnEarth, type Day } from '@mens-social/core/days';
import { codeInLink } from '@mens-social/core/groups/codes';
import { describeSchedule, readingSuffix } from '@mens-social/core/groups/schedule-words';
import { invitePreviewSchema, type InvitePreview } from '@mens-social/core/groups/schemas';
import { admissionOf, INVITATION_WORDS, lengthOf, signUpLabel } from '@mens-social/core/groups/wording';
import { contained, inline } from '@mens-social/core/text';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import type { App } from '../http/app-type';
import { networkOf } from '../http/network';
import { hasBrowserBuild } from '../http/pages';
import { escapeHtml, HTML } from '../legal/page';
import { previewInvitation } from './preview';

const LONG_NAME = 24;

const text = (words: string): string => escapeHtml(contained(words));

function cardTags(group: InvitePreview, today: Day, site: string): string {
  const particulars = group.policy === 'open' ? [lengthOf(group, today), ...group.habits.map(({ name }) => name)] : [];
  const summary = particulars.map(inline).join(' · ') || admissionOf(group);
  return Object.entries({
    type: 'website',
    site_name: 'Christian Men’s Social',
    title: `${INVITATION_WORDS.invited} ${inline(group.name)}`,
    description: group.status === 'finished' ? INVITATION_WORDS.finished : summary,
    image: `${site}/icon-512.png`,
  })
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`)
    .join('\n');
}

function particularsHtml(group: InvitePreview): string {
  const admission = `<p><small>${admissionOf(group)}</small></p>`;
  if (group.policy === 'approval') return admission;
  const habits = group.habits.map((habit) => {
    const detail = describeSchedule(habit) + readingSuffix(habit.reading);
    return `<li><div dir="auto">${text(habit.name)}<small>${text(detail)}</small></div><b>${habit.points}</b></li>`;
  });
  const description = group.description ? `<p dir="auto">${text(group.description)}</p>` : '';
  return `${description}<ul aria-label="Habits">${habits.join('')}</ul>${admission}`;
}

/** The buttons are radio buttons, which remember a tap until the app is there to read it. */
const buttonsHtml = (group: InvitePreview): string => `
<label><input type="radio" name="mode" value="up"><span>${signUpLabel(group.policy === 'approval')}</span></label>
<label><input type="radio" name="mode" value="in"><span>${INVITATION_WORDS.signIn}</span></label>
<small>${INVITATION_WORDS.privacy}</small>`;

/** The app's `platform/served-invitation.web.ts` reads this element and removes it. */
function invitationHtml(group: InvitePreview, code: string, today: Day): string {
  const finished = group.status === 'finished';
  return `<main id="invitation" data-code="${code}" data-preview="${escapeHtml(JSON.stringify(group))}">
<header>
<p>${finished ? INVITATION_WORDS.finished : INVITATION_WORDS.invited}</p>
<h1 dir="auto" class="${group.name.length > LONG_NAME ? 'long' : ''}">${text(group.name)}</h1>
${group.policy === 'open' ? `<em>${lengthOf(group, today)}</em>` : ''}
</header>
<section>${finished ? `<p>${INVITATION_WORDS.closed}</p>` : particularsHtml(group)}</section>
<footer>${finished ? '' : buttonsHtml(group)}</footer>
</main>`;
}

export function invitationPageRoutes(app: App, ctx: Context, webRoot: string | undefined): void {
  if (!hasBrowserBuild(webRoot)) return;

  /** For a wrong code, or too many of them, the page is the plain app, which says what is wrong. */
  const previewIfAllowed = (code: string, ip: string): Promise<InvitePreview | undefined> =>
    previewInvitation(ctx, code, networkOf(ip)).then(invitePreviewSchema.parse, (error: unknown) => {
      if (error instanceof RefusalError) return undefined;
      throw error;
    });

  app.get('/join/:code', { schema: { hide: true } }, async ({ url, ip, protocol, host }, reply) => {
    const page = await readFile(join(webRoot, 'index.html'), 'utf8');
    const code = codeInLink(url);
    const group = code && (await previewIfAllowed(code, ip));
    reply.type(HTML).headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
    if (!group) return page;
    const today = latestDayOnEarth(ctx.now());
    const tags = cardTags(group, today, ctx.settings.publicUrl ?? `${protocol}://${host}`);
    // Functions, because `replace` would expand a "$&" in a group's name.
    return page
      .replace('</head>', (end) => `${tags}\n<link rel="stylesheet" href="/invitation.css">\n${end}`)
      .replace('<body>', (start) => `${start}\n${invitationHtml(group, code, today)}`);
  });
}
