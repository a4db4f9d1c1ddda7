import { foldSearchText } from '../connections/search-text';

const CJK_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Splits a name so that an address book, which joins the parts, shows it as it was written. */
export function splitDisplayName(displayName: string): { givenName: string; familyName: string } {
  const spaceIndex = displayName.lastIndexOf(' ');
  // Address books put a CJK family name first, and the word after a comma is no family name.
  if (spaceIndex === -1 || displayName.includes(',') || CJK_PATTERN.test(displayName)) {
    return { givenName: displayName, familyName: '' };
  }
  return {
    givenName: displayName.slice(0, spaceIndex),
    familyName: displayName.slice(spaceIndex + 1),
  };
}

/** A CJK family name comes first. An empty part leaves extra spaces. */
export function joinNameParts(givenName: string, middleName: string, familyName: string): string {
  return CJK_PATTERN.test(givenName) && CJK_PATTERN.test(familyName)
    ? `${familyName} ${middleName} ${givenName}`
    : `${givenName} ${middleName} ${familyName}`;
}

export function includesNameWords(name: string, namePart: string): boolean {
  return splitNameWords(namePart).every((word) => splitNameWords(name).includes(word));
}

/** Equal for names that differ only in case, accents, punctuation or word order. */
export function getNameKey(name: string): string {
  return splitNameWords(name).sort().join(' ');
}

/** True when one name is a shorter form of the other: "Ada" or "A. King" for "Ada King". */
export function areNamesCompatible(firstName: string, secondName: string): boolean {
  const firstWords = splitNameWords(firstName);
  const secondWords = splitNameWords(secondName);
  return isShortForm(firstWords, secondWords) || isShortForm(secondWords, firstWords);
}

function isShortForm(shortWords: string[], fullWords: string[]): boolean {
  const unusedWords = fullWords.filter((word) => !shortWords.includes(word));
  const isInitial = (word: string) =>
    /^[a-z]$/.test(word) && unusedWords.some((unusedWord) => unusedWord.startsWith(word));
  return (
    shortWords.length > 0 && shortWords.every((word) => fullWords.includes(word) || isInitial(word))
  );
}

function splitNameWords(name: string): string[] {
  const foldedName = foldSearchText(name).replace(/'/g, '');
  return foldedName.match(/[^\s.,()"-]+/g) ?? [];
}
