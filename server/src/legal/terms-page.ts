import type { Settings } from '../settings';
import { contactHtml, publicPage, reportAnswerHtml } from './page';

export const termsHtml = (settings: Settings): string => `<ul>
<li>You must be ${settings.minimumAge} or older. By creating an account you say that you are, and accept these terms.</li>
<li>Post only what you have the right to share. Abuse, harassment, threats, hate, sexual content and anything unlawful are not tolerated. Neither is anything that <a href="/child-safety">endangers a child</a>.</li>
<li>Names and text that others see are checked for slurs, and refused if they hold one. Your notebook is never checked.</li>
<li>What a man shares with his group is for that group. Do not pass it on without his consent.</li>
<li>You can report a check-in, comment or member, and block a member. ${reportAnswerHtml(settings)} He may remove posts and suspend or delete accounts.</li>
<li>What you write stays yours. You let the operator store it and show it as the <a href="/privacy">privacy page</a> describes.</li>
<li>The service is offered as it is, with no guarantee that it will always be available. It is not an emergency service.</li>
</ul>`;

export const termsPage = (settings: Settings): string =>
  publicPage(
    'Terms',
    `<p>These are between you and the operator who runs this copy of Christian Men's Social. ${contactHtml(settings)}</p>
${termsHtml(settings)}`,
  );
