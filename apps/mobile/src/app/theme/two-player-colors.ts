/** A player has the same colour on both phones. Each gradient runs from light to dark. */
export const playerColors = {
  host: { solid: '#FF8E9B', gradient: ['#FFA3AE', '#F0506A'] },
  guest: { solid: '#4FD8E8', gradient: ['#8DEEF7', '#22AECB'] },
} as const;

export const boxClaimColors = {
  background: ['#1B3C70', '#10264A'],
  draftingLine: '#9CC8FF',
  tileMark: '#10264A',
} as const;

export const oddShapeColors = {
  background: ['#55248F', '#240D44'],
  spotlight: '#FFD98A',
  shapeCenter: '#34145C',
  shapes: {
    flower: ['#FFDE94', '#FFA93C'],
    star: ['#FFF6B8', '#FFC933'],
    gem: ['#B5FBDD', '#2FC99A'],
    gear: ['#E9E2FF', '#A68CF5'],
    pinwheel: ['#FFD0B0', '#FF8552'],
  },
} as const;
