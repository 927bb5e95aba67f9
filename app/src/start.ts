import { z } from 'zod';
import { photoCachePart } from './hooks/usePhotoSource';
import { defineBackgroundWork } from './platform/background';
import { logError } from './platform/log';
import { forgetSharedFiles } from './platform/share';
import { onUncaught } from './platform/uncaught';
import { activityPart } from './queries/activity';
import { blockedPart } from './queries/blocks';
import { feedEventsPart } from './queries/feed-events';
import { queryCachePart } from './queries/persist';
import { comingReadingsPart } from './queries/reading-plan';
import { accountPullPart } from './store/accounts/pull';
import { feedDraftsPart } from './store/checkins/drafts';
import { checkInRestorePart } from './store/checkins/restore';
import { checkInsPart } from './store/checkins/writes';
import { encouragementsPart } from './store/groups/encouragements';
import { noticeDrafts } from './store/groups/notice-drafts';
import { habitsPart } from './store/habits';
import { installOfferPart } from './store/accounts/install-offer';
import { supportDrafts } from './store/accounts/support-draft';
import { watchInviteLinks } from './store/groups/invite';
import { keptPhotosPart } from './store/checkins/kept-photos';
import { keptVersesPart } from './store/reading/kept-verses';
import { launch } from './launch';
import { answerDraftsPart } from './store/notes/answers';
import { noteDraftsPart } from './store/notes/drafts';
import { noteLockPart } from './store/notes/lock';
import { noteRescuePart } from './store/accounts/notebook-rescue';
import { notebookPart } from './store/notes/notebook';
import { catchUpInBackground, followSignIn, notificationsPart } from './notifications/notifications';
import { readingPlacePart } from './store/reading/place';
import { readingPart } from './store/reading/reads';
import { scriptureAheadPart } from './store/reading/scripture-ahead';
import { settingsPart } from './store/settings';
import type { AccountPart } from './sync/account-parts';

/** Everything that holds an account's data or works for it. */
const ACCOUNT_PARTS: AccountPart[] = [
  // His account
  accountPullPart,
  { wipe: forgetSharedFiles },
  installOfferPart,
  supportDrafts,
  // His own records
  settingsPart,
  readingPart,
  keptVersesPart,
  readingPlacePart,
  scriptureAheadPart,
  notebookPart,
  noteDraftsPart,
  answerDraftsPart,
  noteLockPart,
  noteRescuePart,
  habitsPart,
  // His check-ins
  checkInsPart,
  checkInRestorePart,
  feedDraftsPart,
  keptPhotosPart,
  // What he shares with others
  queryCachePart,
  comingReadingsPart,
  feedEventsPart,
  activityPart,
  blockedPart,
  encouragementsPart,
  noticeDrafts,
  photoCachePart,
  // What follows from all of those
  notificationsPart,
];

/** Puts the app together. It runs as the bundle loads, since the system may start the app with no screen. */
export function startApp(): void {
  // The page's content policy forbids the code that zod would generate, and zod's own test of that can be misled.
  z.config({ jitless: true });
  onUncaught((error) => logError('uncaught', error));
  watchInviteLinks();
  followSignIn();
  const launched = launch(ACCOUNT_PARTS);
  defineBackgroundWork(() => launched.then(catchUpInBackground));
}
