import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { colors, iconSizes, spacing } from '../../../theme';

interface PrivacyNoteProps {
  text: string;
}

export function PrivacyNote({ text }: PrivacyNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <ShieldCheck size={iconSizes.row} color={colors.textSecondary} />
      <AppText variant="footnote" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.cardGap, paddingHorizontal: spacing.rowPadding },
  text: { flex: 1 },
});
