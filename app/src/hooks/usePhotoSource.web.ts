import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { downloadPhoto } from '@/api/media';
import type { AccountPart } from '@/sync/account-parts';

/** How many photos stay in memory after they have left the screen. */
const SPARE_PHOTOS = 30;

interface HeldPhoto {
  loading: Promise<ImageSource | null>;
  source?: ImageSource;
  viewers: number;
}

/** By path, least recently shown first. */
const held = new Map<string, HeldPhoto>();

function drop(path: string): void {
  void held.get(path)?.loading.then((source) => source?.uri && URL.revokeObjectURL(source.uri));
  held.delete(path);
}

function load(path: string): HeldPhoto {
  const photo: HeldPhoto = {
    viewers: 0,
    loading: downloadPhoto(path)
      .catch(() => null)
      .then((bytes) => {
        if (bytes) return (photo.source = { uri: URL.createObjectURL(bytes) });
        if (held.get(path) === photo) held.delete(path);
        return null;
      }),
  };
  return photo;
}

function hold(path: string): HeldPhoto {
  const photo = held.get(path) ?? load(path);
  photo.viewers += 1;
  held.delete(path);
  held.set(path, photo);
  const spare = [...held].filter(([, { viewers }]) => viewers === 0);
  for (const [oldest] of spare.slice(0, -SPARE_PHOTOS)) drop(oldest);
  return photo;
}

export const photoCachePart: AccountPart = { close: () => [...held.keys()].forEach(drop) };

/** An `<img>` cannot send the bearer header, so the bytes are fetched and shown from an object URL. */
export function usePhotoSource(path: string): ImageSource | null | undefined {
  const [loaded, setLoaded] = useState<{ path: string; source: ImageSource | null }>();
  useEffect(() => {
    const photo = hold(path);
    let shown = true;
    void photo.loading.then((source) => shown && setLoaded({ path, source }));
    return () => {
      shown = false;
      photo.viewers -= 1;
    };
  }, [path]);
  return loaded?.path === path ? loaded.source : held.get(path)?.source;
}
