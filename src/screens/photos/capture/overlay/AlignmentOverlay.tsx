import Layers2 from 'lucide-react-native/icons/layers-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../../components/buttons/AppPressable';
import { AppText } from '../../../../components/text/AppText';
import type { Lens, Pose } from '../../../../domain/photos/photoSet';
import type { LatestPhotoSet } from '../../../../store/photos/photoApi';
import {
  colors,
  GHOST_OPACITY,
  iconSizes,
  maxFontScales,
  PHOTO_LABEL_COLOR,
  radii,
  spacing,
} from '../../../../theme';
import { EdgeFade } from './EdgeFade';
import { GhostPhoto } from './GhostPhoto';
import { PoseGuide } from './PoseGuide';

interface AlignmentOverlayProps {
  pose: Pose;
  lens: Lens;
  latestSet: LatestPhotoSet | null;
}

export function AlignmentOverlay({ pose, lens, latestSet }: AlignmentOverlayProps): ReactElement {
  const [isGhostEnabled, setIsGhostEnabled] = useState(true);
  const latestLens = latestSet?.poses[pose].lens ?? lens;
  return (
    <>
      {latestSet && isGhostEnabled ? (
        <GhostPhoto set={latestSet} pose={pose} lens={lens} />
      ) : (
        <PoseGuide outlinedPose={pose} />
      )}
      <EdgeFade />
      <View style={styles.controls}>
        {latestSet && (
          <AppPressable
            role="switch"
            aria-label="Ghost of the last photo"
            aria-checked={isGhostEnabled}
            onPress={() => setIsGhostEnabled(!isGhostEnabled)}
            style={styles.badge}
          >
            <Layers2
              size={iconSizes.button}
              color={isGhostEnabled ? colors.action : colors.textData}
            />
            <AppText
              variant="micro"
              align="center"
              color={colors.textPrimary}
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {`Ghost\n${isGhostEnabled ? `${GHOST_OPACITY * 100}%` : 'off'}`}
            </AppText>
          </AppPressable>
        )}
        {latestLens !== lens && (
          <View style={[styles.badge, styles.lensHint]}>
            <AppText variant="footnoteStrong" color={colors.textPrimary}>
              {`Last time you used the ${latestLens} camera, so the framing may differ.`}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  badge: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: PHOTO_LABEL_COLOR,
  },
  lensHint: { flex: 1, paddingHorizontal: spacing.md },
});
