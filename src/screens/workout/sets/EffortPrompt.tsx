import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import type { SetLog } from '../../../domain/session/session';
import { isRateable } from '../../../domain/session/setInput';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectDeviceSettings } from '../../../store/device/deviceSettingsSlice';
import { spacing } from '../../../theme';
import { SlideIn } from '../components/SlideIn';
import { SetEffortPicker } from './SetEffortPicker';

interface EffortPromptProps {
  set: SetLog;
}

/** The effort keys that follow a logged set, unless the lifter turned them off. */
export function EffortPrompt({ set }: EffortPromptProps): ReactElement | null {
  const { effortPrompt } = useAppSelector(selectDeviceSettings);
  const isNarrow = useIsNarrowLayout();
  if (!effortPrompt || !isRateable(set)) {
    return null;
  }
  return (
    <SlideIn from="top" style={[styles.prompt, isNarrow && styles.narrow]}>
      <SetEffortPicker set={set} />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: spacing.xs, paddingTop: spacing.none },
  narrow: { paddingHorizontal: spacing.xxs },
});
