/** Shared by the games' artwork. */
export const artColors = {
  light: '#FFFFFF',
  shadow: '#000000',
  stone: '#6F7378',
  stoneTop: ['#A9ACAB', '#777C80'],
  blossomCenter: ['#FFF1A8', '#F5A623'],
} as const;
