import type { ReactElement, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

/** A scrolling column inside the gutters, with `cardGap` between its children. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
