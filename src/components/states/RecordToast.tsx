import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { iconSizes, maxFontScales, sizes, spacing } from '../../theme';
import { Card } from '../cards/Card';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { AppText } from '../text/AppText';
import { useAnnouncement } from '../text/useAnnouncement';
import { NOTICE_APPEARANCES } from './noticeAppearances';

interface RecordToastProps {
  message: string;
}

/** Sits over the workout clock, between the header's two buttons. */
export function RecordToast({ message }: RecordToastProps): ReactElement {
  const { icon: Icon, color } = NOTICE_APPEARANCES.record;
  // With the icon, a narrow toast wraps `message` past the header at large font scales.
  const hasIcon = !useIsNarrowLayout();
  const clockScale = clamp(useWindowDimensions().fontScale, 1, maxFontScales.display);
  useAnnouncement(message);
  return (
    <Card
      variant="record"
      isPadded={false}
      style={[styles.toast, { minHeight: sizes.listRow * clockScale }]}
    >
      {hasIcon && (
        <View>
          <Icon size={iconSizes.row} color={color} />
        </View>
      )}
      <AppText
        role="alert"
        aria-live="polite"
        variant="footnoteStrong"
        color={color}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.message}
      >
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: sizes.largeTouchTarget + spacing.xs,
    marginRight: sizes.headerButtonWidth + spacing.xs,
    paddingHorizontal: spacing.cardGap,
  },
  message: { flex: 1 },
});
