import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ExplainedError } from '@/api/errors';
import { Avatar } from '@/components/common/Avatar';
import { dialog } from '@/components/common/dialog';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';
import { pickPhoto, UNREADABLE_PHOTO } from '@/platform/photo-picker';
import { useMe } from '@/store/accounts/account';
import { editProfile, setProfilePhoto } from '@/store/accounts/profile';
import { colors, radius, space } from '@/theme';

/** In pixels: sharp at the largest size that an avatar is drawn. */
const PHOTO_SIDE = 512;

const PHOTO_CHOICES = [
  { value: 'pick', label: 'Choose a new photo', icon: ImageIcon },
  { value: 'remove', label: 'Remove photo', icon: Trash, danger: true },
] as const;

async function changePhoto(hasPhoto: boolean): Promise<void> {
  const choice = hasPhoto ? await dialog.choose({ title: 'Your photo', options: PHOTO_CHOICES }) : 'pick';
  if (choice === 'remove') return editProfile({ photoKey: null });
  if (choice !== 'pick') return;

  const photo = await pickPhoto(PHOTO_SIDE).catch(() => Promise.reject(new ExplainedError(UNREADABLE_PHOTO)));
  if (photo) await setProfilePhoto(photo.uri);
}

export function Portrait(): ReactElement {
  const { id, displayName, email, photoKey } = useMe();
  const { isPending: busy, mutate } = useMutation({ mutationFn: changePhoto, onError: toastError });

  return (
    <View style={styles.portrait}>
      <Touchable
        aria-label={photoKey ? 'Change photo' : 'Add photo'}
        aria-busy={busy}
        onPress={() => busy || mutate(photoKey !== null)}
        style={styles.photo}
      >
        <Avatar id={id} name={displayName} photoKey={photoKey} size={104} ring />
        <View aria-hidden style={styles.badge}>
          {busy ? <ActivityIndicator color={colors.onGold} /> : <Camera size={16} color={colors.onGold} />}
        </View>
      </Touchable>
      <Text variant="figure" role="heading" align="center" style={styles.line}>
        {displayName}
      </Text>
      <Text variant="small" color="secondary" align="center" style={styles.line}>
        {email}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.sm },
  photo: { marginBottom: 12, borderRadius: radius.pill },
  line: { alignSelf: 'stretch' },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.ground,
    backgroundColor: colors.gold,
  },
});
