import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MemberPhoto } from '@/components/common/MemberPhoto';
import { useKeptPhotoUri } from '@/hooks/useKeptPhotoUri';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors } from '@/theme';

interface Props {
  photo: CheckInPhoto;
  label: string;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with a check-in's photo, whether it is still on this phone or already on the server. */
export const CheckInImage = memo(function CheckInImage({ photo, label, contentFit = 'cover' }: Props): ReactElement {
  if (photo.kind === 'kept') return <KeptImage name={photo.name} label={label} contentFit={contentFit} />;
  return (
    <MemberPhoto
      photoKey={photo.photoKey}
      placeholder={photo.placeholder}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
});

function KeptImage({ name, label, contentFit }: Omit<Props, 'photo'> & { name: string }): ReactElement {
  const [shown, setShown] = useState<string>();
  return (
    <Image
      source={useKeptPhotoUri(name)}
      recyclingKey={name}
      cachePolicy="memory"
      accessibilityLabel={label}
      contentFit={contentFit}
      draggable={false}
      onLoad={() => setShown(name)}
      // See-through parts will be white once it is posted.
      style={[StyleSheet.absoluteFill, shown === name && { backgroundColor: colors.white }]}
    />
  );
}
