/** The Wellmet mark: two figures whose joined hands form a W. The app icons are drawn from it. */
export const LOGO_GEOMETRY = {
  viewBox: '0 0 100 100',
  strokeWidth: 14,
  leftFigure: 'M14 21a2 2 0 1 0 4 0a2 2 0 1 0-4 0M20 44L32 80L50 50',
  rightFigure: 'M82 21a2 2 0 1 0 4 0a2 2 0 1 0-4 0M80 44L68 80L50 50',
} as const;
