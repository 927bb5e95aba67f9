export const INVITE_CODE_LENGTH = 6;
/** No 0, O, 1, I or L, which are mistaken for one another. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const IN_LINK = new RegExp(`(?:/join/|[?&]join=)([a-z0-9]{${INVITE_CODE_LENGTH}})(?![a-z0-9])`, 'gi');
const CODE = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`, 'i');

/** The last link counts, since an invitation ends with its own and a group's name could hold another. */
export function codeInLink(text: string): string | null {
  return [...text.matchAll(IN_LINK)].at(-1)?.[1]?.toUpperCase() ?? null;
}

/** "Prayer" could be a code too, so the likeliest is taken: announced as one, with a digit, in capitals, in one piece. */
function codeAmong(words: string[]): string | undefined {
  const candidates = words.flatMap((word, at) => {
    const announced = /\bcode(?: is)?$/i.test(words.slice(Math.max(0, at - 2), at).join(' '));
    const code = word.length === INVITE_CODE_LENGTH / 2 ? word + (words[at + 1] ?? '') : word;
    const signs = [announced, /\d/.test(code), code === code.toUpperCase()].filter(Boolean).length;
    return CODE.test(code) && signs > 0 ? [{ code, likelihood: 2 * signs + Number(code === word) }] : [];
  });
  return candidates.sort((a, b) => b.likelihood - a.likelihood)[0]?.code;
}

/** The one code in whatever he typed or pasted. Only one is ever tried, so that a long text is not many guesses. */
export function findCode(pasted: string): string | null {
  const words = pasted.normalize('NFKC').match(/[\p{L}\d]+/gu) ?? [];
  const whole = words.join('');
  return codeInLink(pasted) ?? (CODE.test(whole) ? whole : codeAmong(words))?.toUpperCase() ?? null;
}
