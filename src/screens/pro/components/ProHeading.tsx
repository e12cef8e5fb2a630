import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { colors, sizes, spacing } from '../../../theme';
import type { ProHeadingText } from '../proTexts';

export function ProHeading({ overline, title, message }: ProHeadingText): ReactElement {
  return (
    <View style={styles.heading}>
      <Overline text={overline} />
      <AppText variant="tabTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.iconGap, paddingTop: spacing.xs, paddingBottom: spacing.cardGap },
  title: { maxWidth: sizes.maxMessageWidth - spacing.xxl },
});
