import { photoPath, type PhotoSize } from '@mens-social/core/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { reconnected } from '@/sync/pull';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'accessibilityLabel' | 'onLoad'> {
  photoKey: string;
  size?: PhotoSize;
  /** A data URI to show until the photo has loaded. Without one, whatever lies behind shows through. */
  placeholder?: string;
}

const FADE_MS = 150;

/** The paths of the photos on screen that would not load. */
const useFailedPhotos = create<readonly string[]>(() => []);

export const usePhotoFailed = (path: string): boolean => useFailedPhotos((failed) => failed.includes(path));

const markFailed = (path: string): void => useFailedPhotos.setState((failed) => [...failed, path], true);

export const retryPhoto = (path: string): void =>
  useFailedPhotos.setState((failed) => failed.filter((other) => other !== path), true);

/** A photo from the server, fetched as the signed-in member. One that failed is tried again on reconnecting. */
export function MemberPhoto({ photoKey, size = 'feed', ...image }: Props): ReactElement {
  const path = photoPath(photoKey, size);
  const failed = usePhotoFailed(path);
  useEffect(() => {
    if (!failed) return;
    const stop = reconnected.on(() => retryPhoto(path));
    return () => {
      stop();
      retryPhoto(path);
    };
  }, [failed, path]);
  if (failed) return <Image accessibilityLabel="" placeholderContentFit={image.contentFit ?? 'cover'} {...image} />;
  return <PhotoAttempt path={path} {...image} />;
}

interface AttemptProps extends Omit<Props, 'photoKey' | 'size'> {
  path: string;
}

function PhotoAttempt({ path, placeholder, contentFit = 'cover', ...image }: AttemptProps): ReactElement {
  const source = usePhotoSource(path);
  useEffect(() => {
    if (source === null) markFailed(path);
  }, [source, path]);
  return (
    <Image
      source={source}
      placeholder={placeholder}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={path}
      cachePolicy="memory-disk"
      transition={FADE_MS}
      draggable={false}
      accessibilityLabel=""
      onError={() => markFailed(path)}
      {...image}
    />
  );
}
