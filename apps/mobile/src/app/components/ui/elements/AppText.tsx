import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALES,
  textVariants,
  type TextVariant,
} from '../../../theme';

export const TONE_COLORS = {
  default: colors.text,
  muted: colors.textMuted,
  error: colors.textError,
  warning: colors.textWarning,
  success: colors.textSuccess,
  onLight: colors.textOnLight,
};

export type TextTone = keyof typeof TONE_COLORS;

/** Limits how far the system text size enlarges each <AppText> below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        textVariants[variant],
        { color: TONE_COLORS[tone], textAlign: isCentered ? 'center' : 'left' },
        // iOS shrinks text to 4 points if its lineHeight exceeds the frame by a rounding error.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
