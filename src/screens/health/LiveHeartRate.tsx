import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { readCurrentHeartRate } from '../../services/health/readHealthReadings';
import { colors, iconSizes, maxFontScales, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { useHealthQuery } from './useHealthQuery';

const REFRESH_INTERVAL_MS = 5000;

export function LiveHeartRate(): ReactElement | null {
  const heartRate = useHealthQuery(readCurrentHeartRate, REFRESH_INTERVAL_MS);
  if (heartRate === null) {
    return null;
  }
  const text = formatNumber(heartRate);
  return (
    <View
      accessible
      role="img"
      aria-label={`Heart rate ${text} beats a minute`}
      style={styles.readout}
    >
      <Heart size={iconSizes.inline} color={colors.textDanger} fill={colors.textDanger} />
      <AppText
        variant="footnoteStrong"
        color={colors.textPrimary}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: spacing.xxs },
});
