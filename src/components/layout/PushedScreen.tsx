import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { Screen, type ScreenProps } from './Screen';

interface PushedScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** Omit in the detail pane of a wide layout. */
  onBack?: () => void;
  /** An icon button or a compact button at the right of the title. */
  action?: ReactNode;
}

export function PushedScreen({
  title,
  onBack,
  action,
  ...screenProps
}: PushedScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          variant="plain"
          icon={ArrowLeft}
          color={colors.textPrimary}
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <AppText variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  back: { marginLeft: -spacing.cardGap, marginRight: -spacing.xs },
  title: { flex: 1, marginVertical: spacing.sm },
});
