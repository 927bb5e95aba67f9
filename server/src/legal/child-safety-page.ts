import type { Settings } from '../settings';
import { contactHtml, publicPage, reportAnswerHtml } from './page';

export const childSafetyPage = (settings: Settings): string =>
  publicPage(
    'Child safety',
    `<p>Christian Men's Social is for those aged ${settings.minimumAge} or older. <strong>If a child is in danger now, call the police first.</strong></p>

<h2>What is forbidden</h2>
<p>Child sexual abuse and exploitation (CSAE) of every kind: child sexual abuse material (CSAM), sexual talk about or with a child, grooming, sextortion and trafficking, and asking for, offering or linking to any of these. A child is anyone under 18.</p>

<h2>How to report it</h2>
<ul>
<li>In the app, open the menu of the check-in, comment or member, and choose Report. He is not told who reported him. ${reportAnswerHtml(settings)}</li>
<li>For any other concern, such as a member who is too young, tell the operator. ${contactHtml(settings)}</li>
<li>Do not copy or forward the material, not even to report it.</li>
</ul>

<h2>What the operator does</h2>
<ul>
<li>Removes such material on learning of it, and suspends the account.</li>
<li>Reports it to the police or the national hotline (in the United States, the National Center for Missing &amp; Exploited Children), and follows the child-safety laws that apply.</li>
<li>Deletes the account of anyone under ${settings.minimumAge}.</li>
</ul>

<h2>How the app limits the risk</h2>
<p>There are no public profiles, no search for people, and no private messages in a member's own words. Posts are seen only within a group, and joining one takes an invitation.</p>`,
  );
