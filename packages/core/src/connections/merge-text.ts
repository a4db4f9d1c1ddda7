/** Appends `addedText` unless `text` already contains it, so that repeating a merge is harmless. */
export function appendMissingText(text: string, addedText: string, separator = '\n\n'): string {
  const addition = addedText.trim();
  if (text.includes(addition)) return text;
  return text.trim() === '' ? addition : text + separator + addition;
}

/**
 * Combines the text in an open field with a change to the stored text, both made from `baseText`.
 * What either side wrote is kept, even where the other side deleted it.
 */
export function rebaseTypedText(
  { baseText, typedText, storedText }: Record<'baseText' | 'typedText' | 'storedText', string>,
  separator: string,
): string {
  if (typedText.trim() === baseText.trim()) return storedText;
  const appendedText = storedText.startsWith(baseText) ? storedText.slice(baseText.length) : '';
  if (/^\s/.test(appendedText)) return appendMissingText(typedText, appendedText, separator);

  const baseLines = new Set(baseText.split('\n'));
  const changedLines = storedText.split('\n').filter((line) => !baseLines.has(line));
  return appendMissingText(typedText, changedLines.join('\n'), separator);
}
