import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durations, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { Overline } from '../text/Overline';

export interface SheetHeaderProps {
  overline?: string;
  title: string;
  caption?: string;
  /** For sheets that are used between sets. */
  hasLargeCloseButton?: boolean;
  /** Called by the close button, the scrim, a drag down and Android's back button. */
  onClose: () => void;
  dragOffset: SharedValue<number>;
}

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
/** Points per second. */
const CLOSE_VELOCITY = 800;

export function SheetHeader({
  overline,
  title,
  caption,
  hasLargeCloseButton,
  onClose,
  dragOffset,
}: SheetHeaderProps): ReactElement {
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        !event.canceled &&
        (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      }
      // `onClose` may keep the sheet open to ask about unsaved input.
      dragOffset.set(withTiming(0, { duration: durations.sheet }));
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.header}>
        <View style={styles.grabber} />
        <View style={styles.row}>
          <View style={styles.titles}>
            {overline ? <Overline text={overline} /> : null}
            <AppText variant="title" numberOfLines={3}>
              {title}
            </AppText>
            {caption ? <AppText variant="caption">{caption}</AppText> : null}
          </View>
          <IconButton
            icon={X}
            color={colors.textData}
            label="Close"
            isLarge={hasLargeCloseButton}
            onPress={onClose}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  grabber: {
    width: sizes.grabberWidth,
    height: sizes.grabberHeight,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
