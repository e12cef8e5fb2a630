import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing } from '../../theme';
import { AppText } from '../text/AppText';
import { useAnnouncement } from '../text/useAnnouncement';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={iconSizes.inline} color={colors.textDanger} />
      </View>
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color={colors.textDanger}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { padding: spacing.xxs },
  message: { flexShrink: 1 },
});
