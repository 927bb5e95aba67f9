import { useQuery } from '@tanstack/react-query';
import { keptPhotoUri } from '@/platform/photo-files';
import { useMe } from '@/store/accounts/account';

/** Where a photo that waits on this phone can be shown from. Null if its file is gone. */
export function useKeptPhotoUri(name: string): string | null | undefined {
  const { id } = useMe();
  return useQuery({
    queryKey: ['kept-photo', id, name],
    queryFn: () => keptPhotoUri(id, name),
    gcTime: 0,
    meta: { persist: false, immutable: true },
  }).data;
}
