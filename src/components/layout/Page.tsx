import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { colors, opacities, sizes } from '../../theme';
import { GradientFill } from '../graphics/GradientFill';

interface PageProps {
  insets: EdgeInsets;
  hasGlow?: boolean;
  children: ReactNode;
}

/** The background, safe area and keyboard avoidance that `Screen` and `TabScreen` share. */
export function Page({ insets, hasGlow, children }: PageProps): ReactElement {
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  // Edge-to-edge Android does not resize its window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      {hasGlow && (
        <View style={styles.glow}>
          <GradientFill
            glow={{ color: colors.action, opacity: opacities.glow, x: 10, y: 12, radius: 68 }}
          />
        </View>
      )}
      <View style={[styles.content, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  glow: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.pageGlow,
    height: sizes.pageGlow,
    overflow: 'hidden',
  },
  content: { flex: 1 },
});
