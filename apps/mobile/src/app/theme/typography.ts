export const fontFamilies = {
  regular: 'Sora_400Regular',
  semibold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Headings start larger and so scale less, as in the system's own text styles. */
export const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.6,
  subheading: 1.6,
};

/** For text that does not scroll, such as a header or footer, which would crowd out the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
