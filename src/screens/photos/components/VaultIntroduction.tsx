import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { VaultFacts } from './VaultFacts';

interface VaultIntroductionProps {
  children: ReactNode;
}

/** A centred column of `children` above the privacy facts. */
export function VaultIntroduction({ children }: VaultIntroductionProps): ReactElement {
  return (
    <View style={styles.column}>
      {children}
      <VaultFacts />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.cardGap,
  },
});
