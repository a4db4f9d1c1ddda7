import { Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textVariants, type TextVariant } from '../../../theme';

export const TONE_COLORS = {
  default: colors.text,
  muted: colors.textMuted,
  error: colors.textError,
  warning: colors.textWarning,
  success: colors.textSuccess,
  onLight: colors.textOnLight,
};

export type TextTone = keyof typeof TONE_COLORS;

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: TONE_COLORS[tone], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
    />
  );
}
