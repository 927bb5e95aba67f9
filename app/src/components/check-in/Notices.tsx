import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExplainedError } from '../../api/errors';
import { Button } from '../Button';
import { dialog } from '../dialog';
import type { Icon } from '../icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { pickPhoto, UNREADABLE_PHOTO } from '../../platform/photo-picker';
import {
  checkInRecord,
  checkInWrites,
  markPhotoLost,
  PHOTO_TOO_LARGE,
  requeueWithPhoto,
  useLostPhotos,
  type QueuedCheckIn,
} from '../../store/checkins';
import type { Post } from '../../queries/feed-posts';
import { adoptPhoto } from '../../store/kept-photos';
import type { WaitingWrite } from '../../sync/outbox';
import { colors, radius, space } from '../../theme';
import { toastError } from '../toast';

/** Whatever refused a photo of the usual size would refuse the next one too. */
const SMALLER_PHOTO_SIDE = 1024;

async function chooseSmallerPhoto(queued: QueuedCheckIn): Promise<void> {
  const photo = await pickPhoto(SMALLER_PHOTO_SIDE).catch(() => Promise.reject(new ExplainedError(UNREADABLE_PHOTO)));
  if (photo) await adoptPhoto(queued.userId, photo, (kept) => requeueWithPhoto(queued, kept));
}

async function discard(queued: QueuedCheckIn): Promise<void> {
  const message = 'What has not been sent will be removed from this phone.';
  if (await dialog.confirm({ title: 'Discard this check-in?', message, action: 'Discard', danger: true }))
    await checkInWrites.discard([checkInRecord(queued)]);
}

/** Why a queued check-in has stopped, and what he can do about it. */
export function StoppedNotice({ write }: { write: WaitingWrite<QueuedCheckIn> }): ReactElement {
  const { payload: queued, state, refusal } = write;
  const discarding = useMutation({ mutationFn: discard, onError: toastError });
  const shrinking = useMutation({ mutationFn: chooseSmallerPhoto, onError: toastError });
  const withoutPhoto = useMutation({ mutationFn: () => requeueWithPhoto(queued, null), onError: toastError });
  const tooLarge = refusal === PHOTO_TOO_LARGE;
  const wording =
    state === 'stalled'
      ? { icon: WifiOff, title: 'Offline', message: 'Saved on this phone. It will post when you reconnect.' }
      : { icon: CircleAlert, title: 'Not posted', message: refusal };
  return (
    <Notice {...wording} onDiscard={() => discarding.mutate(queued)}>
      {tooLarge ? (
        <Action label="Choose a smaller photo" onPress={() => shrinking.mutate(queued)} />
      ) : (
        <Action label="Retry" onPress={() => checkInWrites.retry([checkInRecord(queued)])} />
      )}
      {queued.photo?.kind === 'kept' && (state === 'stalled' || tooLarge) && (
        <Action label="Post without photo" onPress={() => withoutPhoto.mutate()} />
      )}
    </Notice>
  );
}

export function LostPhotoNotice({ post }: { post: Post }): ReactElement | null {
  const record = checkInRecord(post);
  if (!useLostPhotos((lost) => lost.records.includes(record))) return null;
  return (
    <Notice
      icon={ImageOff}
      title="Posted without its photo"
      message="The photo was no longer on this phone. Your points count."
    >
      <Action label="OK" onPress={() => void markPhotoLost(record, false)} />
    </Notice>
  );
}

interface NoticeProps {
  icon: Icon;
  title: string;
  message?: string;
  onDiscard?: () => void;
  children: ReactNode;
}

function Notice({ icon: Glyph, title, message, onDiscard, children }: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <View role="status" aria-live="polite" style={onDiscard && styles.besideDiscard}>
        <View style={styles.title}>
          <Glyph size={16} color={colors.gold} />
          <Text variant="smallStrong" color="gold" style={styles.shrink}>
            {title}
          </Text>
        </View>
        <Text variant="small" color="secondary">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
      {onDiscard && <IconButton icon={Trash2} label="Discard" onPress={onDiscard} style={styles.discard} />}
    </View>
  );
}

function Action(props: { label: string; onPress: () => void }): ReactElement {
  return <Button compact variant="outlined" style={styles.action} {...props} />;
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: 12, borderRadius: radius.md, backgroundColor: colors.feature },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  besideDiscard: { paddingRight: space.xl },
  discard: { position: 'absolute', top: 2, right: 2 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  shrink: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
