import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fontWeights, iconSizes, radii, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { useControlSurface } from '../cards/SurfaceContext';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';

interface SearchFieldProps extends Omit<BaseTextInputProps, 'style'> {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const surface = useControlSurface();
  return (
    <View style={[styles.field, surface]}>
      <Search size={iconSizes.row} color={colors.textSecondary} />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingLeft: spacing.rowPadding,
    borderRadius: radii.field,
  },
  input: { fontWeight: fontWeights.regular },
});
