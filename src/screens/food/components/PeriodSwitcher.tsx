import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { OptionalPressable } from '../../../components/buttons/OptionalPressable';
import { useControlSurface } from '../../../components/cards/SurfaceContext';
import { AppText } from '../../../components/text/AppText';
import { colors, radii } from '../../../theme';

interface PeriodSwitcherProps {
  /** Names the arrows: `Previous day`, `Next day`. */
  periodName: string;
  title: string;
  detail?: string;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
  onPressTitle?: () => void;
}

export function PeriodSwitcher({
  periodName,
  title,
  detail,
  hasNext,
  onPrevious,
  onNext,
  onPressTitle,
}: PeriodSwitcherProps): ReactElement {
  const surface = useControlSurface();
  return (
    <View style={[styles.switcher, surface]}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        color={colors.textPrimary}
        label={`Previous ${periodName}`}
        onPress={onPrevious}
      />
      <OptionalPressable onPress={onPressTitle} style={styles.title}>
        <AppText variant="bodyStrong" align="center" aria-live="polite">
          {title}
          {detail ? <AppText color={colors.textSecondary}>{` · ${detail}`}</AppText> : null}
        </AppText>
      </OptionalPressable>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        color={colors.textPrimary}
        label={`Next ${periodName}`}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  title: { flex: 1, justifyContent: 'center' },
});
