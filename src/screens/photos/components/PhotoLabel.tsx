import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { colors, maxFontScales, PHOTO_LABEL_COLOR, radii, spacing } from '../../../theme';

const CORNERS = {
  topLeft: { top: spacing.iconGap, left: spacing.iconGap },
  bottomLeft: { bottom: spacing.iconGap, left: spacing.iconGap },
  bottomRight: { bottom: spacing.iconGap, right: spacing.iconGap },
};

interface PhotoLabelProps {
  text: string;
  corner: keyof typeof CORNERS;
}

/** Hidden from screen readers, because the photo's own label has the same text. */
export function PhotoLabel({ text, corner }: PhotoLabelProps): ReactElement {
  return (
    <View aria-hidden style={[styles.label, CORNERS[corner]]}>
      <AppText
        variant="micro"
        color={colors.textPrimary}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: spacing.iconGap,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: PHOTO_LABEL_COLOR,
  },
});
