import { invitePreviewSchema, type InvitePreview } from '@mens-social/core/groups/schemas';

/** Written by the server's `groups/invitation-page.ts`. It can still be read after it has left the page. */
const served = document.getElementById('invitation');

export const servedPreview = (code: string): InvitePreview | undefined =>
  served?.dataset.code === code ? invitePreviewSchema.parse(JSON.parse(served.dataset.preview ?? '')) : undefined;

export function takeEarlyTap(): 'in' | 'up' | undefined {
  const tapped = served?.querySelector<HTMLInputElement>('input:checked');
  if (!tapped) return undefined;
  tapped.checked = false;
  return tapped.value === 'in' ? 'in' : 'up';
}

export function closeServedInvitation(): void {
  served?.remove();
}
