import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/graphics/Logo';
import { sizes } from '../../theme';

/** Continues the native launch screen while the stored data loads. */
export function LaunchScreen(): ReactElement {
  return (
    <View role="progressbar" aria-label="Opening Ironsage" style={styles.screen}>
      <Logo size={sizes.logoLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
