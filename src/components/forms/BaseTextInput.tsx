import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { colors, maxFontScales, sizes, spacing, typography } from '../../theme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** An unframed input. The field around it shows the focus. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.action}
      maxFontSizeMultiplier={maxFontScales.text}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.none,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: typography.input.color,
    fontSize: typography.input.fontSize,
    fontWeight: typography.input.fontWeight,
  },
});
