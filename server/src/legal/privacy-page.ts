import type { Settings } from '../settings';
import { offersEmail } from '../user-settings/mailbox';
import { contactHtml, publicPage } from './page';
import { termsHtml } from './terms-page';

const EMAIL_HTML = `<li><strong>Email</strong> is off until you turn it on in Profile and confirm your address. It then brings your reminders, until you have been away for 14 days, and word of any request for prayer, notice, comment, reply, sharpen, "Thinking of you" or request to join that you have not seen. An email names the man and the group, and says what he did, such as that he asked for prayer. It holds no member's words or photo, and nothing that signs you in or tracks you. The operator's mail service and yours can read it. Every one has a link that stops them.</li>`;

/** Says what the code does: change it with any change to what is stored, shown or erased. */
export const privacyPage = (settings: Settings): string =>
  publicPage(
    'Privacy and Terms',
    `<p>This copy of Christian Men's Social is run by its own operator, who holds your data. ${contactHtml(settings)}</p>

<h2>What is collected</h2>
<p>All of it is linked to your account, and kept until you delete it or the account, unless a time is given.</p>
<ul>
<li><strong>Contact information:</strong> your display name and email address. Your password is kept only as a hash. When you change your email, an address that is not yet confirmed, or not yet told of the change, is kept for about a day at most.</li>
<li><strong>What you keep for yourself:</strong> notebook entries with their tags and answers, text that was set aside when two phones changed one entry, kept verses, and personal habits.</li>
<li><strong>What you share:</strong> groups, habit suggestions, check-ins, requests for prayer, comments, sharpens and photos. Location and camera details are removed from photos.</li>
<li><strong>Group life:</strong> your memberships and points, your figures in a recap, invitations to go again, when a request to join was declined, and that a check-in of yours was deleted or removed.</li>
<li><strong>Activity:</strong> for 90 days, what happened to you, such as who commented or sent "Thinking of you", and whether you have read it. Also which notifications you have had, so that none comes twice.</li>
<li><strong>Email:</strong> once you have confirmed your address with a code, that address, a random key for the link that stops the emails, and how far they have got. For about three days, the kind and time of each email, so that none comes twice. No copy of an email is kept.</li>
<li><strong>Safety and support:</strong> blocks, reports and support messages. A report holds a copy of the reported words, and keeps the reported photo until it is closed. A problem report carries the app's error log only if you attach it; the log holds none of your writing.</li>
<li><strong>Identifiers:</strong> an account id, and a sign-in token for each device. To keep strangers from locking you out: a hash of a random key that each of your devices makes, and of each network address that you signed in from in the last 90 days.</li>
<li><strong>Usage:</strong> the days you read the verse, your check-ins, your timezone, translation and other settings, when you last used the app, and its version.</li>
</ul>
<p>There is no advertising, analytics or tracking. Your age is not asked for or stored.</p>

<h2>What stays on your phone</h2>
<p>A copy of your own data and of your groups, your drafts, your check-ins of the last 7 days with their photos, and the notebook's lock. Signing out clears them. The lock covers the screen and does not encrypt; the app never sees your fingerprint or face.</p>

<h2>What reaches you while the app is closed</h2>
<p>No push service is used.</p>
<ul>
<li><strong>The app from a store</strong> sets your reminders on the phone, if you allow notifications. It hears of comments and the like late: when the phone next lets it look, or when you open it.</li>
<li><strong>In a browser,</strong> or installed from a link, the app notifies you only while it is open. You can add your reminder times to your own calendar.</li>
${offersEmail(settings) ? EMAIL_HTML : '<li><strong>Email:</strong> this server sends no reminders or activity by email.</li>'}
</ul>

<h2>Who sees it</h2>
<ul>
<li>The app shows your notebook, personal habits and reading to you alone, and never shows your email to other members.</li>
<li>Members of your groups see your name, photo, check-ins, requests for prayer, comments, sharpens and points, and so the days on which you did not check in. Admins see your name and photo when you ask to join.</li>
<li>Whoever holds a group's invitation sees its name and, if it is open, its description, dates, habits and size. He sees no member and no post.</li>
<li>The operator can read support messages and reported posts. Any email that tells him of a report holds no names or words. Data is not end-to-end encrypted, so whoever controls the server could read its database, and so could the hosting, storage and mail services that he uses, for their part.</li>
</ul>

<h2>Your copy, and deleting your account</h2>
<p>Profile, Download my data gives you your data as a file. It lists your photos, and does not hold the pictures themselves.</p>
<p>To delete your account, choose Profile, Delete account, or <a href="/delete-account">do it here, without the app</a>. It is gone from view at once, and erasing it begins at the same moment. These stay:</p>
<ul>
<li>your comments, under the name "Deleted user", unless you choose to erase them too;</li>
<li>your place, points and days in a finished challenge, under that name and a new id;</li>
<li>groups that you created, which pass to their other members;</li>
<li>a hash of each ended sign-in token, linked to nobody, so that your other phones learn to clear their copy;</li>
<li>older data in backups, until the operator discards them.</li>
</ul>

<h2 id="terms">Terms</h2>
${termsHtml(settings)}`,
  );
