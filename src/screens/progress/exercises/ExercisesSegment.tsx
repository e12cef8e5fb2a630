import { FlashList } from '@shopify/flash-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/forms/SearchField';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { TabScrollProps } from '../../../components/layout/TabScreen';
import { StateMessage } from '../../../components/states/StateMessage';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { searchMovements } from '../../../domain/movement/searchMovements';
import { RECENT_ENTRY_COUNT } from '../../../domain/statistics/movementSummary';
import type { MovementTrend } from '../../../domain/statistics/movementTrends';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectUnits } from '../../../store/log/logSelectors';
import { selectMovementTrends } from '../../../store/progress/progressSelectors';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import type { ItemSelection } from '../useProgressSelection';
import { ExerciseTrendRow } from './ExerciseTrendRow';

interface ExercisesSegmentProps extends ItemSelection {
  scrollProps: TabScrollProps;
  onLogPastWorkout: () => void;
}

function searchTrends(trends: readonly MovementTrend[], query: string): MovementTrend[] {
  const trendsByMovement = new Map(trends.map(trend => [trend.movement, trend]));
  return searchMovements([...trendsByMovement.keys()], query).flatMap(
    movement => trendsByMovement.get(movement) ?? [],
  );
}

export function ExercisesSegment({
  scrollProps,
  selectedId,
  onSelect,
  onLogPastWorkout,
}: ExercisesSegmentProps): ReactElement {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const trends = useAppSelector(selectMovementTrends);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchTrends(trends, query), [trends, query]);

  if (trends.length === 0) {
    return (
      <ScrollBody {...scrollProps}>
        <StateMessage
          icon={Dumbbell}
          title="No lifts yet"
          message="Every exercise you log gets its own chart and records."
          action={{ label: 'Log a past workout', onPress: onLogPastWorkout }}
        />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={trend => trend.movement.id}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField label="Search your exercises" value={query} onChangeText={setQuery} />
          {matches.length > 0 && (
            <SectionHeader
              title={formatCount(matches.length, 'exercise')}
              caption={`Last ${RECENT_ENTRY_COUNT} sessions`}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon={SearchX}
          title="No match"
          message="Only exercises that you have logged are listed here."
          action={{ label: 'Show all', onPress: () => setQuery('') }}
        />
      }
      renderItem={({ item }) => (
        <ExerciseTrendRow
          trend={item}
          today={today}
          unit={unit}
          isSelected={item.movement.id === selectedId}
          onPress={() => onSelect(item.movement.id)}
        />
      )}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
});
