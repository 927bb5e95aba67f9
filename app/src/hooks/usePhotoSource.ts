import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { apiUrl, authHeaders } from '@/api/client';
import { useAccount } from '@/store/accounts/account';
import type { AccountPart } from '@/sync/account-parts';

export const photoCachePart: AccountPart = {
  close: () => void Image.clearMemoryCache(),
  wipe: async () => void (await Image.clearDiskCache()),
};

/**
 * What expo-image needs to show a photo that only members may see: undefined while it is on its way, null if it could
 * not be had. Here expo-image does the fetching, and its cache key keeps one account's photos from the next.
 */
export function usePhotoSource(path: string): ImageSource | null | undefined {
  const userId = useAccount((account) => account.user?.id);
  return useMemo(() => ({ uri: apiUrl(path), headers: authHeaders(), cacheKey: `${userId}${path}` }), [path, userId]);
}
