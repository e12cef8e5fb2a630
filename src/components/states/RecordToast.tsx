import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, maxFontScales, sizes, spacing } from '../../theme';
import { Card } from '../cards/Card';
import { AppText } from '../text/AppText';
import { useAnnouncement } from '../text/useAnnouncement';
import { NOTICE_APPEARANCES } from './noticeAppearances';

interface RecordToastProps {
  message: string;
}

/** Sits over the workout clock, between the header's two buttons. */
export function RecordToast({ message }: RecordToastProps): ReactElement {
  const { icon: Icon, color } = NOTICE_APPEARANCES.record;
  useAnnouncement(message);
  return (
    <Card variant="record" isPadded={false} style={styles.toast}>
      <View>
        <Icon size={iconSizes.row} color={color} />
      </View>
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
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: sizes.largeTouchTarget + spacing.xs,
    marginRight: sizes.headerButtonWidth + spacing.xs,
    paddingHorizontal: spacing.cardGap,
  },
  message: { flex: 1 },
});
