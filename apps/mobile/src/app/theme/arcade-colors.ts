/** Shared by the games' artwork. */
export const artColors = {
  light: '#FFFFFF',
  shadow: '#000000',
  stone: '#6F7378',
  stoneTop: ['#A9ACAB', '#777C80'],
  blossomCenter: ['#FFF1A8', '#F5A623'],
} as const;

/** The tiles of the two-player games. */
export const duelTileColors = {
  boxBackground: ['#1B3C70', '#10264A'],
  firstPlayer: '#FF7A8A',
  secondPlayer: '#4FD8E8',
  shapeBackground: ['#55248F', '#34145C'],
  shape: ['#FFDE94', '#FFA93C'],
} as const;
