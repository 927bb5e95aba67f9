import type { InvitePreview } from '@mens-social/core/groups/schemas';

// In a browser the server's page shows an invitation while the app loads. The phone app has no such page.

/** The group that the page showed for this code. */
export const servedPreview = (_code: string): InvitePreview | undefined => undefined;

/** The button that he tapped on that page, if any. It answers only once. */
export const takeEarlyTap = (): 'in' | 'up' | undefined => undefined;

export function closeServedInvitation(): void {}
