import { INVITE_CODE_LENGTH, normaliseCode } from '@mens-social/core/groups';

const INVITE_LINK = new RegExp(`(?:/join/|[?&]join=)([a-z0-9]{${INVITE_CODE_LENGTH}})(?![a-z0-9])`, 'i');

/** The code in an invite link, or in a whole invitation that was pasted. */
export function codeInLink(text: string): string | null {
  const code = INVITE_LINK.exec(text)?.[1];
  return code ? normaliseCode(code) : null;
}
