import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Button } from '../../../components/buttons/Button';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { useAnnouncement } from '../../../components/text/useAnnouncement';
import type { Pose } from '../../../domain/photos/photoSet';
import { COUNTDOWN_SECONDS } from '../../../domain/photos/shutter';
import { colors, iconSizes, photoSizes, spacing } from '../../../theme';
import type { HandsFreeShutter } from './useHandsFreeShutter';

interface ShutterPanelProps {
  pose: Pose;
  shutter: HandsFreeShutter;
  isDisabled: boolean;
}

// The non-breaking spaces keep the last phrase on one line beside the countdown ring.
const INSTRUCTIONS: Record<Pose, string> = {
  front: 'Stand on your floor\u00a0mark',
  side: 'Turn sideways on\u00a0your\u00a0mark',
  back: 'Face away on\u00a0your\u00a0mark',
};

export function ShutterPanel({ pose, shutter, isDisabled }: ShutterPanelProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(shutter.isArmed ? INSTRUCTIONS[pose] : null);

  if (!shutter.isArmed) {
    return (
      <View style={styles.panel}>
        <ListRow
          isFlush
          icon={Footprints}
          label={INSTRUCTIONS[pose]}
          caption="Prop up the phone in the same place each time. Turn at the two-note chime."
        />
        <Button
          icon={Timer}
          label="Start hands-free"
          isDisabled={isDisabled}
          onPress={shutter.armShutter}
        />
      </View>
    );
  }
  const seconds = shutter.countdownSeconds;
  const isSteady = seconds !== null;
  const RingIcon = isSteady ? Camera : Pause;
  return (
    <AppPressable onPress={shutter.disarmShutter} style={[styles.panel, styles.armed]}>
      <ProgressRing
        progress={(seconds ?? 0) / COUNTDOWN_SECONDS}
        size={photoSizes.countdownRing}
        strokeWidth={photoSizes.countdownStroke}
      >
        {seconds ? (
          <AppText variant="countdown" allowFontScaling={false} style={styles.seconds}>
            {seconds}
          </AppText>
        ) : (
          <RingIcon size={iconSizes.state} color={colors.textPrimary} />
        )}
      </ProgressRing>
      <View style={styles.status}>
        <AppText
          variant={isNarrow ? 'clock' : 'keypadValue'}
          color={isSteady ? colors.action : colors.textPrimary}
          allowFontScaling={false}
        >
          {isSteady ? 'Steady' : 'Settling'}
        </AppText>
        <AppText variant="bodyStrong" aria-live="polite">
          {INSTRUCTIONS[pose]}
        </AppText>
        <AppText variant="caption">{`${isSteady ? 'Fires by itself' : 'Keep the phone still'}. Tap\u00a0to\u00a0pause.`}</AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // Both states share one height, so arming does not change the framing.
  panel: { minHeight: photoSizes.shutterPanel, justifyContent: 'space-between' },
  armed: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  seconds: { fontSize: photoSizes.countdownFont },
  status: { flex: 1, gap: spacing.xxs },
});
