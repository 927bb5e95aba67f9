import { photoPath, type PhotoSize } from '@mens-social/core/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { usePhotoSource } from '../hooks/usePhotoSource';
import { reconnected } from '../sync/pull';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'accessibilityLabel'> {
  photoKey: string;
  size?: PhotoSize;
  /** A data URI to show until the photo has loaded. Without one, whatever lies behind shows through. */
  placeholder?: string;
}

const FADE_MS = 150;

/** A photo from the server, fetched as the signed-in member. One that failed is tried again on reconnecting. */
export function MemberPhoto({ photoKey, size = 'feed', ...image }: Props): ReactElement {
  const path = photoPath(photoKey, size);
  const [attempt, setAttempt] = useState(0);
  const [failedPath, setFailedPath] = useState<string>();
  useEffect(() => {
    if (failedPath !== path) return;
    return reconnected.on(() => {
      setFailedPath(undefined);
      setAttempt((count) => count + 1);
    });
  }, [failedPath, path]);
  return <PhotoAttempt key={attempt} path={path} onFailure={setFailedPath} {...image} />;
}

interface AttemptProps extends Omit<Props, 'photoKey' | 'size'> {
  path: string;
  onFailure: (path: string) => void;
}

function PhotoAttempt({ path, onFailure, placeholder, contentFit = 'cover', ...image }: AttemptProps): ReactElement {
  const source = usePhotoSource(path);
  useEffect(() => {
    if (source === null) onFailure(path);
  }, [source, path, onFailure]);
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
      onError={() => onFailure(path)}
      {...image}
    />
  );
}
