import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../../components/cards/OptionCard';
import { spacing } from '../../../theme';

export interface Option<Value> {
  value: Value;
  title: string;
  caption: string;
  detail?: string;
  icon: LucideIcon;
}

interface OptionGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value, ...cardProps }) => (
        <OptionCard
          key={value}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.cardGap },
});
