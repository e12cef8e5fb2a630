import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { colors, type Color } from '../../../theme';
import type { RestorePhase } from './useRestore';

interface RestoreText {
  icon: LucideIcon;
  iconColor?: Color;
  title: string;
  message: string;
  actionLabel: string;
}

export const RESTORE_TEXTS: Record<RestorePhase, RestoreText> = {
  pending: {
    icon: Cloud,
    title: 'Checking iCloud',
    message: 'Looking for a log from another phone.',
    actionLabel: 'Checking',
  },
  none: {
    icon: CloudOff,
    iconColor: colors.textChart,
    title: 'No log in iCloud',
    message: 'Turn on iCloud sync in Ironsage on your other phone, with the same iCloud account.',
    actionLabel: 'Check again',
  },
  failed: {
    icon: CloudAlert,
    iconColor: colors.warmup,
    title: 'Couldn’t check iCloud',
    message: 'Make sure that you are online and signed in to iCloud.',
    actionLabel: 'Retry',
  },
  found: {
    icon: CloudDownload,
    title: 'Your log is in iCloud',
    message:
      'Bring back your plan, workouts, food and settings. What you logged on this phone stays, and iCloud sync turns on.',
    actionLabel: 'Restore my log',
  },
  restoring: {
    icon: CloudDownload,
    title: 'Restoring your log',
    message: 'You can leave this screen. Closing the app only pauses it.',
    actionLabel: 'Restoring',
  },
  completed: {
    icon: CloudCheck,
    title: 'Your log is back',
    message: 'If you synced photos too, turn on Photo sync in Photo settings to get them back.',
    actionLabel: 'Continue',
  },
};
