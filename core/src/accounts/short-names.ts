import { isAppLabel } from './display-name';

/** "Caleb Ward" as "Caleb", "Caleb W." and whole. */
function formsOf(displayName: string): string[] {
  const [first = displayName, ...rest] = displayName.split(/\s+/);
  // "You Min" must not pass for the reader.
  if (isAppLabel(displayName) || isAppLabel(first)) return [displayName];
  const initial = rest.at(-1)?.match(/\p{L}\p{M}*/u)?.[0];
  return [...new Set([first, initial ? `${first} ${initial}.` : displayName, displayName])];
}

/** Gives each man the shortest form of his name that no other man among these shares. He need not be one of them. */
export function shortNames(men: readonly { displayName: string }[]): (displayName: string) => string {
  const uses = new Map<string, number>();
  for (const { displayName } of men)
    for (const form of formsOf(displayName.toLowerCase())) uses.set(form, (uses.get(form) ?? 0) + 1);
  const listed = new Set(men.map(({ displayName }) => displayName));
  return (displayName) => {
    const ownUses = Number(listed.has(displayName));
    return formsOf(displayName).find((form) => (uses.get(form.toLowerCase()) ?? 0) <= ownUses) ?? displayName;
  };
}
