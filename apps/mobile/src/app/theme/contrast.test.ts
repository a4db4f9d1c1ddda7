import { CARD_THEMES } from '@wellmet/core';
import { describe, expect, it } from 'vitest';
import { colors, GRADIENT_ACCENT_OPACITY } from './colors';

const parseHexColor = (hex) =>
  [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
const blendColors = (back, front, opacity) =>
  back.map((channel, index) => channel + (front[index] - channel) * opacity);

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrastRatio = (lightHex, dark) =>
  (getLuminance(parseHexColor(lightHex)) + 0.05) / (getLuminance(dark) + 0.05);

describe.each(CARD_THEMES)('the $name theme', ({ base, accent }) => {
  const brightestBackground = blendColors(
    parseHexColor(base),
    parseHexColor(accent),
    GRADIENT_ACCENT_OPACITY,
  );

  it.each(['text', 'textMuted', 'textError', 'textWarning', 'textSuccess'])(
    'gives %s a contrast of 4.5:1',
    (colorName) => {
      expect(getContrastRatio(colors[colorName], brightestBackground)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives an input’s placeholder a contrast of 4.5:1', () => {
    expect(
      getContrastRatio(colors.textPlaceholder, blendColors(brightestBackground, [0, 0, 0], 0.4)),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an avatar’s initials a contrast of 4.5:1', () => {
    expect(getContrastRatio(accent, parseHexColor(base))).toBeGreaterThanOrEqual(4.5);
  });
});
