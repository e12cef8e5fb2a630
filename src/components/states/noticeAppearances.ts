import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { colors } from '../../theme';

export const NOTICE_APPEARANCES = {
  info: { icon: Info, color: colors.textChart },
  success: { icon: CircleCheck, color: colors.action },
  warning: { icon: TriangleAlert, color: colors.warmup },
  error: { icon: CircleAlert, color: colors.textDanger },
  record: { icon: Trophy, color: colors.personalRecord },
};

export type NoticeTone = keyof typeof NOTICE_APPEARANCES;
