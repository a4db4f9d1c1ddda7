/** The first letters of the first and last words; for a name without letters, its first symbol. */
export function abbreviateName(displayName: string): string {
  const letters = displayName.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  if (letters.length === 0) return Array.from(displayName.trim())[0] ?? '';
  const initials = letters.length === 1 ? letters : [letters[0], letters.at(-1)];
  return initials.join('').toUpperCase();
}
