/** Characters that Unicode normalization leaves intact, and what a user types for them. */
const REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

/** Latin, Hebrew and Arabic diacritics, and the keys of REPLACEMENTS. */
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065fßæœøłđðþıς‘’]/g;

/** Removes case and accents: "Zoë Sørensen" becomes "zoe sorensen". */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

/** "Robotics, Lisbon." becomes ["robotics", "lisbon"]. Phone keyboards turn two spaces into ". ". */
export function parseSearchTerms(query: string): string[] {
  return foldSearchText(query)
    .split(/\.*(?:[\s,;"“”、،]+|$)/)
    .filter(Boolean);
}
