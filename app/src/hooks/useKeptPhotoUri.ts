import { skipToken, useQuery } from '@tanstack/react-query';
import { keptPhotoUri } from '@/platform/photo-files';
import { useMe } from '@/store/accounts/account';

/** The URI of a photo file on this phone: undefined while it is looked up, null if there is no such file. */
export function useKeptPhotoUri(name: string | undefined): string | null | undefined {
  const { id } = useMe();
  const { data } = useQuery({
    queryKey: ['kept-photo', id, name],
    queryFn: name ? () => keptPhotoUri(id, name) : skipToken,
    gcTime: 0,
    meta: { persist: false, immutable: true },
  });
  return name ? data : null;
}
