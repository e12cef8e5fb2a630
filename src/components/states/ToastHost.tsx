import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, durations, radii, shadows, sizes, spacing } from '../../theme';
import { Banner } from './Banner';
import { RecordToast } from './RecordToast';
import type { ToastOptions } from './showToast';

function renderToast({
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library keeps a hidden toast mounted, where a screen reader would still reach it.
  if (!isVisible) {
    return null;
  }
  const { message, tone = 'success', action } = props;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View style={[styles.column, !action && styles.inert]}>
      {tone === 'record' ? (
        <RecordToast message={message} />
      ) : (
        <View style={styles.surface}>
          <Banner
            isAnnounced
            message={message}
            tone={tone}
            action={action && { ...action, onPress: runAction }}
          />
        </View>
      )}
    </View>
  );
}

const TOAST_CONFIG = { notice: renderToast };

/** Mount once, after the navigator and inside the `SafeAreaProvider`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durations.cardSlide;
  const animationConfig = useMemo(() => ({ type: 'timing' as const, duration }), [duration]);
  // The library's `avoidKeyboard` works only on iOS.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.overlay}>
        <Toast
          avoidKeyboard={false}
          type="notice"
          config={TOAST_CONFIG}
          animationConfig={animationConfig}
          topOffset={insets.top + spacing.xs}
          bottomOffset={insets.bottom + sizes.toastBottomOffset}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.gutter },
  inert: { pointerEvents: 'none' },
  surface: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.floating },
});
