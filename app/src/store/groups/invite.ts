import { codeInLink } from '@mens-social/core/groups/codes';
import { create } from 'zustand';
import { dismissLink, onLink } from '@/platform/links';

/** The code of an invite link that was opened and not yet shown. It belongs to no account, so it outlasts sign-up. */
const useInvite = create<{ code: string | null; accepted?: boolean }>(() => ({ code: null }));

export const useInviteCode = (): string | null => useInvite((invite) => invite.code);

export function clearInvite(): void {
  useInvite.setState({ code: null });
  dismissLink();
}

/** Records whether he has agreed to join as soon as he has an account. */
export const acceptInvite = (accepted: boolean): void => useInvite.setState({ accepted });

export function takeInvite(): { code: string; accepted?: boolean } | undefined {
  const { code, accepted } = useInvite.getState();
  clearInvite();
  return code ? { code, accepted } : undefined;
}

export function watchInviteLinks(): void {
  onLink((url) => {
    const code = codeInLink(url);
    if (code) useInvite.setState({ code, accepted: false });
  });
}
