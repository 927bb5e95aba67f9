import { create } from 'zustand';
import { dismissLink, onLink } from '../platform/links';
import { codeInLink } from '../utils/invite-code';

/** The code of an invite link that was opened and not yet shown. It belongs to no account, so it outlasts sign-up. */
const useInvite = create<{ code: string | null }>(() => ({ code: null }));

export const useInviteCode = (): string | null => useInvite((invite) => invite.code);

export function clearInvite(): void {
  useInvite.setState({ code: null });
  dismissLink();
}

export function watchInviteLinks(): void {
  onLink((url) => {
    const code = codeInLink(url);
    if (code) useInvite.setState({ code });
  });
}
