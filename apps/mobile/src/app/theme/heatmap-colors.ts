import type { HeatmapBucket } from '@wellmet/core';
import { applyOpacity, colors } from './colors';

/** The buckets differ in lightness, so they do not depend on colour vision. */
export function getHeatmapColors(accent: string): Record<HeatmapBucket, string> {
  return {
    '0': colors.border,
    '1–2': applyOpacity(accent, 0.55),
    '3–5': accent,
    '6+': colors.light,
  };
}
