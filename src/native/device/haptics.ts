import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../services/device/Haptics';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const deviceHaptics: Haptics = {
  play: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
