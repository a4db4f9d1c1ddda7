import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True at the system text sizes where layouts drop decoration and columns to make room for text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
