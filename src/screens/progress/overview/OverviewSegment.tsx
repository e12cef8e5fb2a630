import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { StatStrip } from '../../../components/cards/StatStrip';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { TabScrollProps } from '../../../components/layout/TabScreen';
import { StateMessage } from '../../../components/states/StateMessage';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { formatVolume } from '../../../domain/weight/formatWeight';
import { colors } from '../../../theme';
import { BodyWeightCard } from '../../bodyWeight/BodyWeightCard';
import { CurrentWeekCard } from './CurrentWeekCard';
import { LiftInsightGroups } from './LiftInsightGroups';
import { MuscleSetsCard } from './MuscleSetsCard';
import { RecentRecords } from './RecentRecords';
import { useOverview } from './useOverview';
import { WeeklyVolumeCard } from './WeeklyVolumeCard';

interface OverviewSegmentProps {
  scrollProps: TabScrollProps;
  onSelectMovement: (movementId: string) => void;
  onLogPastWorkout: () => void;
}

export function OverviewSegment({
  scrollProps,
  onSelectMovement,
  onLogPastWorkout,
}: OverviewSegmentProps): ReactElement {
  const navigation = useNavigation();
  const { hasWorkouts, today, unit, recordResults, weeks, ...overview } = useOverview();
  const currentWeek = weeks.at(-1);
  return (
    <ScrollBody {...scrollProps}>
      {hasWorkouts && currentWeek ? (
        <>
          <StatStrip
            stats={[
              { label: 'Workouts', value: overview.workoutCount },
              { label: 'Volume', value: formatVolume(overview.volume, unit, { compact: true }) },
              {
                label: 'Records',
                value: recordResults?.length ?? '–',
                color: colors.personalRecord,
              },
            ]}
          />
          <WeeklyVolumeCard weeks={weeks} unit={unit} />
          <MuscleSetsCard muscleSets={overview.muscleSets} />
          <CurrentWeekCard week={currentWeek} weekStreak={overview.weekStreak} unit={unit} />
          <RecentRecords
            results={recordResults ?? []}
            today={today}
            unit={unit}
            onSelectMovement={onSelectMovement}
          />
          <LiftInsightGroups
            insights={overview.insights}
            unit={unit}
            onSelectMovement={onSelectMovement}
          />
        </>
      ) : (
        <>
          <StateMessage
            variant="hero"
            icon={ChartLine}
            title="No workouts yet"
            message="Finish a workout and your volume, records and trends start here."
            action={{ label: 'Log a past workout', onPress: onLogPastWorkout }}
          />
          <Button
            variant="secondary"
            label="Import from Hevy or Strong"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
      <SectionHeader title="Body" />
      <View>
        <BodyWeightCard />
      </View>
    </ScrollBody>
  );
}
