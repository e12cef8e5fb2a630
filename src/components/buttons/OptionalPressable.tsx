import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppPressable } from './AppPressable';

export interface OptionalPressableProps extends ViewProps {
  /** Makes the whole container one control, so it must not contain another. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function OptionalPressable({
  onPress,
  isDisabled,
  ...viewProps
}: OptionalPressableProps): ReactElement {
  return onPress ? (
    <AppPressable onPress={() => onPress()} isDisabled={isDisabled} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );
}
