import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { colors, MAX_FONT_SCALE, sizes, spacing, textVariants } from '../../../theme';
import type { Icon } from '../elements/icon';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';

/** `maxLength` is omitted because it cuts pasted text silently. Validate and set `error`. */
export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  icon?: Icon;
  /** An <InputButton> at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon: FieldIcon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { accent } = useCardTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
        ]}
      >
        {FieldIcon && <FieldIcon size={sizes.icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves a single line of input text off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 224,
    paddingVertical: spacing.lg,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
});
