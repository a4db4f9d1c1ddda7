import { getPebbleColorIndex } from '@wellmet/core';
import { getVariant } from '../art/get-variant';
import type { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { createCirclePath } from '../art/svg-paths';

interface PebbleKind {
  /** Also read by screen readers. */
  colorName: keyof typeof pebbleColors.pebbles;
  /** An engraving that tells the kinds apart without colour vision. */
  markPath: string;
}

const PEBBLE_KINDS: [PebbleKind, ...PebbleKind[]] = [
  { colorName: 'coral', markPath: 'M0 14C-24 -2 -10 -20 0 -7C10 -20 24 -2 0 14Z' },
  { colorName: 'teal', markPath: 'M-20 -6q7 -8 13 0t14 0t13 0M-20 8q7 -8 13 0t14 0t13 0' },
  { colorName: 'gold', markPath: `${createCirclePath(14)}M0 0h0.1` },
  { colorName: 'violet', markPath: 'M0 -15V15M-13 -7.5L13 7.5M-13 7.5L13 -7.5' },
  { colorName: 'white', markPath: 'M0 -14L15 11H-15Z' },
  { colorName: 'blue', markPath: 'M-18 11L-10 -11M-4 11L4 -11M10 11L18 -11' },
  { colorName: 'green', markPath: 'M0 -15L17 0L0 15L-17 0Z' },
  { colorName: 'gray', markPath: 'M3 -14A14 14 0 1 0 13 6A12 12 0 0 1 3 -14Z' },
];

export function getPebbleKind(pebbleId: number): PebbleKind {
  return getVariant(PEBBLE_KINDS, getPebbleColorIndex(pebbleId));
}
