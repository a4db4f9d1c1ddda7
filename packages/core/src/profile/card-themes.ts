export interface CardTheme {
  id: string;
  name: string;
  base: string;
  accent: string;
  secondaryAccent: string;
}

export const DEFAULT_CARD_THEME: CardTheme = {
  id: 'afterglow',
  name: 'Afterglow',
  base: '#181036',
  accent: '#F0479C',
  secondaryAccent: '#47CBF0',
};

/** In core because the invite page and the wallet pass use the card's theme too. */
export const CARD_THEMES: readonly CardTheme[] = [
  DEFAULT_CARD_THEME,
  { id: 'lagoon', name: 'Lagoon', base: '#0C1438', accent: '#2BD4BD', secondaryAccent: '#E56BEB' },
  { id: 'iris', name: 'Iris', base: '#0C2436', accent: '#AB6EF5', secondaryAccent: '#5CE087' },
  { id: 'fern', name: 'Fern', base: '#0A2033', accent: '#35CC67', secondaryAccent: '#AF6EF0' },
  { id: 'cobalt', name: 'Cobalt', base: '#220D35', accent: '#4A94FA', secondaryAccent: '#F5668C' },
  { id: 'coral', name: 'Coral', base: '#330C3B', accent: '#FF5F6B', secondaryAccent: '#6688F5' },
  { id: 'orchid', name: 'Orchid', base: '#0E1640', accent: '#DE5CF0', secondaryAccent: '#4FE3B0' },
  { id: 'tide', name: 'Tide', base: '#0A331F', accent: '#45A0F5', secondaryAccent: '#B4E34F' },
];

/** An unknown `themeId`, as a newer app version may send, gives the default theme. */
export function getCardTheme(themeId: string | undefined): CardTheme {
  return CARD_THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_CARD_THEME;
}

/** For a person who has not chosen a theme. It varies with `key`, so a list is not one colour. */
export function deriveThemeId(key: string): string {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (CARD_THEMES[checksum % CARD_THEMES.length] ?? DEFAULT_CARD_THEME).id;
}
