import { usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { AppText } from '../../../components/text/AppText';
import { useAnnouncement } from '../../../components/text/useAnnouncement';
import { colors, maxFontScales, sizes, spacing } from '../../../theme';
import type { ImportProgress } from '../useImportFlow';

const PHASE_TEXTS = {
  reading: { title: 'Reading your file', message: 'Nothing is saved yet.' },
  saving: { title: 'Saving to your log', message: 'It saves all at once, or not at all.' },
};

export function ProgressStep({ phase, fraction }: ImportProgress): ReactElement {
  const { title, message } = PHASE_TEXTS[phase];
  useAnnouncement(title);
  // Leaving by Android's back button or the iOS swipe would hide a failed save.
  usePreventRemove(phase === 'saving' && fraction < 1, noop);
  return (
    <PushedScreen title="Import" isScrollable={false}>
      <View style={styles.content}>
        <ProgressRing
          progress={fraction}
          label={title}
          size={sizes.ringLarge}
          strokeWidth={sizes.ringLargeStroke}
        >
          <AppText variant="clock" maxFontSizeMultiplier={maxFontScales.fixed}>
            {Math.round(fraction * 100)}%
          </AppText>
        </ProgressRing>
        <AppText variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </View>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.iconGap },
  title: { marginTop: spacing.xl },
});
