import { LATE_CHECK_IN_DAYS } from '@mens-social/core/groups/challenge';
import { daysBetween } from '@mens-social/core/days';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { ExplainedError, OFFLINE } from '@/api/errors';
import { useHour } from '@/hooks/useHour';
import { pickPhoto, UNREADABLE_PHOTO } from '@/platform/photo-picker';
import { useCheckInDays } from '@/queries/check-in-days';
import { discardPost } from '@/queries/feed-actions';
import type { Post } from '@/queries/feed-posts';
import { insistOn, replaceWaitingPhoto, writingOf } from '@/store/checkins/edits';
import { isUnapplied, type KeptPhoto } from '@/store/checkins/shapes';
import { keepAsDraft } from '@/store/checkins/sheet';
import { checkInRecord, checkInWrites, markPhotoLost, useLostPhotos, useUploadProgress } from '@/store/checkins/writes';
import { adoptPhoto } from '@/store/checkins/kept-photos';
import { PHOTO_TOO_LARGE } from '@/store/checkins/photo-uploads';
import { useToday } from '@/sync/clock';
import { dialog } from '@/components/common/dialog';
import { toastError } from '@/components/common/toast';
import { Callout, type CalloutAction } from './Callout';
import { writingInWords } from './wording';

/** After a 413 the next photo is made smaller than usual, or it would be refused too. */
const SMALLER_PHOTO_SIDE = 1024;
/** An upload is mentioned only once it has taken this long. */
const SLOW_UPLOAD_MS = 1500;
/** Refusals that no edit can mend. */
const FINAL_CODES: (string | undefined)[] = ['check_in_closed', 'not_found'];

/** What has become of his own check-in on its way to the group, when there is something to say. */
export function DeliveryStatus({ post }: { post: Post }): ReactElement | null {
  const record = checkInRecord(post);
  const photoLost = useLostPhotos((lost) => lost.records.includes(record));
  if (post.write) return <Undelivered key={record} post={post} write={post.write} />;
  if (!photoLost) return null;
  return (
    <Callout
      icon={ImageOff}
      title="Posted without its photo"
      message="The photo was no longer on this phone. Your points count."
      actions={[{ label: 'OK', onPress: () => void markPhotoLost(record, false) }]}
    />
  );
}

function useSlowUpload(record: string): boolean {
  const uploading = useUploadProgress((uploads) => uploads[record] !== undefined);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!uploading) return;
    const timer = setTimeout(() => setSlow(true), SLOW_UPLOAD_MS);
    return () => clearTimeout(timer);
  }, [uploading]);
  return slow;
}

async function chooseSmallerPhoto(userId: string, tooLarge: KeptPhoto): Promise<void> {
  const photo = await pickPhoto(SMALLER_PHOTO_SIDE).catch(() => Promise.reject(new ExplainedError(UNREADABLE_PHOTO)));
  if (photo) await adoptPhoto(userId, photo, (kept) => replaceWaitingPhoto(tooLarge, kept));
}

async function confirmDiscard(post: Post, keepsCard: boolean): Promise<void> {
  const question = keepsCard
    ? { title: 'Discard what was not sent?', message: 'The check-in stays as the group sees it.' }
    : { title: 'Discard this check-in?', message: 'It will be removed, with its note and photo.' };
  if (await dialog.confirm({ ...question, action: 'Discard', danger: true })) await discardPost(post);
}

function Undelivered({ post, write }: { post: Post; write: NonNullable<Post['write']> }): ReactElement | null {
  const { payload: queued, state, cause, code } = write;
  const { groupId, date } = queued;
  const record = checkInRecord(queued);
  const navigation = useNavigation();
  const today = useToday();
  const { groups, isOpen } = useCheckInDays(useHour());
  const slowUpload = useSlowUpload(record);
  const { mutate } = useMutation({ mutationFn: (work: () => Promise<void>) => work(), onError: toastError });
  const offer = (label: string, work: () => Promise<void>): CalloutAction => ({ label, onPress: () => mutate(work) });

  const photo = queued.photo?.kind === 'kept' && queued.photo;
  const writing = writingOf(queued);
  const reuseLabel = writing && `Use its ${writingInWords(writing)}`;
  const keepsCard = post.stored !== null && (queued.isEdit || isUnapplied(write));
  const discard = offer('Discard', () => confirmDiscard(post, keepsCard));
  const withoutPhoto = photo ? [offer('Post without photo', () => replaceWaitingPhoto(photo, null, post.stored))] : [];
  const refused = { icon: CircleAlert, title: 'Not posted', message: write.refusal, discard };

  if (state === 'waiting') {
    if (!photo || !slowUpload) return null;
    return <Callout icon={CloudUpload} title="The photo is taking a while" actions={withoutPhoto} discard={discard} />;
  }
  if (state === 'stalled' && daysBetween(date, today) <= LATE_CHECK_IN_DAYS) {
    const actions = [{ label: 'Retry', onPress: () => checkInWrites.retry([record]) }, ...withoutPhoto];
    const wording =
      cause === OFFLINE
        ? { icon: WifiOff, title: OFFLINE, message: 'Saved on this phone. It will post when you reconnect.' }
        : { icon: CircleAlert, title: 'Saved on this phone, not yet posted', message: cause };
    return <Callout {...wording} actions={actions} discard={discard} />;
  }
  if (state === 'stalled' || FINAL_CODES.includes(code)) {
    const reuse = async (): Promise<void> => {
      await keepAsDraft(queued, today);
      navigation.navigate('CheckIn', { groupId });
      await checkInWrites.discard([record]);
    };
    const canReuse = reuseLabel && groups?.some((group) => group.id === groupId && isOpen(group, today));
    const message = write.refusal ?? `A check-in must arrive within ${LATE_CHECK_IN_DAYS} days.`;
    return <Callout {...refused} message={message} actions={canReuse ? [offer(`${reuseLabel} today`, reuse)] : []} />;
  }
  if (code === 'removed') return <Callout {...refused} title="Removed" />;
  if (isUnapplied(write)) {
    const label = post.stored ? (reuseLabel ?? 'Use my changes') : 'Post it again';
    const actions = [offer(label, () => insistOn(queued, post.stored))];
    return <Callout {...refused} quote={post.stored ? writing : undefined} actions={actions} />;
  }
  if (code === PHOTO_TOO_LARGE && photo) {
    const smaller = offer('Choose a smaller photo', () => chooseSmallerPhoto(queued.userId, photo));
    return <Callout {...refused} actions={[smaller, ...withoutPhoto]} />;
  }
  return (
    <Callout
      {...refused}
      actions={[{ label: 'Edit', onPress: () => navigation.navigate('CheckIn', { groupId, date }) }]}
    />
  );
}
