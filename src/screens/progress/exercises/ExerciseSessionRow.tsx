import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListRow } from '../../../components/lists/ListRow';
import { Figure } from '../../../components/text/Figure';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { isYearNeeded } from '../../../domain/history/formatHistoryDate';
import type { LoadType } from '../../../domain/movement/movement';
import type { MovementHistoryEntry } from '../../../domain/statistics/movementHistory';
import { formatTopSet } from '../../../domain/statistics/personalRecords';
import { toEstimateWeight } from '../../../domain/weight/convertWeight';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors, iconSizes, spacing } from '../../../theme';
import { DateTile } from '../components/DateTile';
import { formatWorkload } from './formatWorkload';

interface ExerciseSessionRowProps {
  entry: MovementHistoryEntry;
  loadType: LoadType;
  isRecord: boolean;
  today: LocalDate;
  unit: WeightUnit;
}

export function ExerciseSessionRow({
  entry,
  loadType,
  isRecord,
  today,
  unit,
}: ExerciseSessionRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const yearPrefix = isYearNeeded(entry.date, today) ? `${entry.date.slice(0, 4)} · ` : '';
  return (
    <ListRow
      leading={<DateTile date={entry.date} heading="month" />}
      label={formatTopSet(entry, loadType, unit)}
      caption={yearPrefix + formatWorkload(entry, loadType, unit)}
      hasChevron={!isNarrow}
      trailing={
        <View style={isNarrow ? styles.stackedTrailing : styles.trailing}>
          {isRecord && (
            <View role="img" aria-label="Record">
              <Trophy size={iconSizes.inline} color={colors.personalRecord} />
            </View>
          )}
          {entry.oneRepMax ? (
            <Figure
              variant="bodyStrong"
              color={colors.textData}
              value={toEstimateWeight(entry.oneRepMax, unit).value}
              unit="1RM"
            />
          ) : null}
        </View>
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId: entry.id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedTrailing: { alignItems: 'flex-end', gap: spacing.xxs },
});
