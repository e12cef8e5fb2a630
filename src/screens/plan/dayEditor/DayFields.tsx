import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { useControlSurface } from '../../../components/cards/SurfaceContext';
import { TextField } from '../../../components/forms/TextField';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import { useSheet } from '../../../hooks/useSheet';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import { WeekdaySheet } from './sheets/WeekdaySheet';
import type { DayDraft } from './useDayDraft';

interface DayFieldsProps {
  draft: DayDraft;
}

export function DayFields({ draft }: DayFieldsProps): ReactElement {
  const surface = useControlSurface();
  const isNarrow = useIsNarrowLayout();
  const weekdaySheet = useSheet();

  return (
    <View style={styles.row}>
      <TextField
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus={draft.isNew}
        value={draft.day.name}
        error={draft.nameError}
        onChangeText={name => draft.applyDayEdit(day => ({ ...day, name }))}
        style={styles.name}
      />
      <AppPressable onPress={() => weekdaySheet.open()} style={[styles.weekday, surface]}>
        <View>
          <AppText variant="overline">Day</AppText>
          <AppText variant="input">
            {formatWeekday(draft.day.weekday, isNarrow ? 'shortWeekday' : 'weekday')}
          </AppText>
        </View>
        <ChevronDown size={iconSizes.row} color={colors.textSecondary} />
      </AppPressable>
      <WeekdaySheet draft={draft} {...weekdaySheet.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 1, marginRight: spacing.cardGap },
  weekday: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.rowPadding,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.sm,
    borderRadius: radii.field,
  },
});
