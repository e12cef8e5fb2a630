import Toast from 'react-native-toast-message';
import { durations } from '../../theme';
import type { ButtonAction } from '../buttons/Button';
import type { NoticeTone } from './noticeAppearances';

export interface ToastOptions {
  message: string;
  tone?: NoticeTone;
  /** Pressing it also hides the toast. A toast without an action intercepts no touch. */
  action?: ButtonAction;
}

let latestTone: NoticeTone | undefined;

/** Replaces the current toast. An open sheet covers toasts, so use a `Banner` inside one. */
export function showToast(options: ToastOptions): void {
  latestTone = options.tone;
  Toast.show({
    position: options.tone === 'record' ? 'top' : 'bottom',
    visibilityTime: options.action ? durations.toastWithAction : durations.toast,
    props: options,
  });
}

/** Leaves a toast of any other tone visible, since it may offer Undo or Retry. */
export function hideRecordToast(): void {
  if (latestTone === 'record') {
    Toast.hide();
  }
}
