import type { PhotoSize } from '@mens-social/core/media';
import { Image, type ImageProps } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MemberPhoto } from '@/components/common/MemberPhoto';
import { useKeptPhotoUri } from '@/hooks/useKeptPhotoUri';
import { useFileWithKey } from '@/store/checkins/photo-uploads';
import type { KeptPhoto } from '@/store/checkins/shapes';
import { colors } from '@/theme';

interface Props {
  photo: KeptPhoto | { kind: 'posted'; photoKey: string; placeholder?: string };
  label: string;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Called when a photo from the server has loaded. */
  onLoad?: ImageProps['onLoad'];
}

/** Fills its parent with a check-in's photo. It is downloaded only if this phone does not have the file. */
export const CheckInImage = memo(function CheckInImage({
  photo,
  label,
  size,
  contentFit = 'cover',
  onLoad,
}: Props): ReactElement {
  const uploadedFrom = useFileWithKey(photo.kind === 'posted' ? photo.photoKey : undefined);
  const name = photo.kind === 'kept' ? photo.name : uploadedFrom;
  const uri = useKeptPhotoUri(name);
  const [shown, setShown] = useState<string>();
  if (photo.kind === 'posted' && uri === null)
    return (
      <MemberPhoto
        photoKey={photo.photoKey}
        size={size}
        placeholder={photo.placeholder}
        accessibilityLabel={label}
        contentFit={contentFit}
        onLoad={onLoad}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <Image
      source={uri}
      recyclingKey={name}
      cachePolicy="memory"
      accessibilityLabel={label}
      contentFit={contentFit}
      draggable={false}
      onLoad={() => setShown(name)}
      // The server's copy is white where the photo is see-through.
      style={[StyleSheet.absoluteFill, shown === name && { backgroundColor: colors.white }]}
    />
  );
});
