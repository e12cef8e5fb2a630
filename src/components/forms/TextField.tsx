import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, opacities, radii, sizes, spacing, typography } from '../../theme';
import { useControlSurface } from '../cards/SurfaceContext';
import { AppText } from '../text/AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<BaseTextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  unit?: string;
  /** An icon or icon button at the right. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

// The input extends under the label, so a tap on the label focuses it.
const LABEL_OVERLAP = spacing.cardGap + typography.overline.lineHeight;

export function TextField({
  label,
  error,
  hint,
  unit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const surface = useControlSurface();
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          surface,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={styles.content}>
          <AppText
            aria-hidden
            variant="overline"
            color={isFocused ? colors.action : undefined}
            style={styles.label}
          >
            {label}
          </AppText>
          <View style={styles.inputRow}>
            <BaseTextInput
              aria-label={label}
              accessibilityHint={error ?? unit}
              onFocus={event => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={event => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, inputProps.multiline && styles.multiline]}
              {...inputProps}
            />
            {unit ? (
              <AppText variant="caption" style={styles.unit}>
                {unit}
              </AppText>
            ) : null}
          </View>
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="footnote">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.iconGap },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  focused: { borderColor: applyOpacity(colors.action, opacities.muted) },
  invalid: { borderColor: colors.textDanger },
  content: { flex: 1 },
  label: { paddingTop: spacing.cardGap, paddingHorizontal: spacing.rowPadding },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', marginTop: -LABEL_OVERLAP },
  input: {
    minHeight: sizes.listRow,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.rowPadding,
  },
  multiline: {
    minHeight: sizes.multilineField,
    paddingTop: LABEL_OVERLAP + spacing.xs,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.rowPadding, paddingBottom: spacing.cardGap },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
