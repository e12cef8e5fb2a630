import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/chips/Chip';
import { ChipRow } from '../../../components/chips/ChipRow';
import { FieldError } from '../../../components/forms/FieldError';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { spacing, type Color } from '../../../theme';

interface ChipFieldProps<Option extends string> {
  label: string;
  caption?: string;
  role: 'radio' | 'checkbox';
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  selection: readonly Option[];
  error?: string;
  getSelectedColor?: (option: Option) => Color;
  onPress: (option: Option) => void;
}

export function ChipField<Option extends string>({
  label,
  caption,
  role,
  options,
  optionLabels,
  selection,
  error,
  getSelectedColor,
  onPress,
}: ChipFieldProps<Option>): ReactElement {
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.field}>
      <SectionHeader title={label} caption={caption} />
      <FieldError message={error} />
      <ChipRow>
        {options.map(option => {
          const isSelected = selection.includes(option);
          return (
            <Chip
              key={option}
              role={role}
              label={optionLabels[option]}
              color={isSelected ? getSelectedColor?.(option) : undefined}
              isSelected={isSelected}
              onPress={() => onPress(option)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
