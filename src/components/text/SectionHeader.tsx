import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

/** Its top padding and the `cardGap` of a screen or sheet add up to the gap between sections. */
export function SectionHeader({ title, caption, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {caption ? <AppText variant="footnoteStrong">{caption}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xxs,
  },
});
