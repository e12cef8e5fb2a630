import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { ListDetailLayout } from '../../components/layout/ListDetailLayout';
import { TabScreen, type TabScrollProps } from '../../components/layout/TabScreen';
import { StateMessage } from '../../components/states/StateMessage';
import type { LocalDate } from '../../domain/calendar/localDate';
import { OVERVIEW_WEEK_COUNT } from '../../domain/statistics/overview';
import { useSheet } from '../../hooks/useSheet';
import { HistorySegment } from '../history/HistorySegment';
import { PastWorkoutMenu } from '../history/PastWorkoutMenu';
import { SessionDetail } from '../history/SessionDetail';
import { ExerciseProgress } from './exercises/ExerciseProgress';
import { ExercisesSegment } from './exercises/ExercisesSegment';
import { OverviewSegment } from './overview/OverviewSegment';
import { useProgressSelection } from './useProgressSelection';

type Segment = 'overview' | 'exercises' | 'history';

const SEGMENT_OPTIONS: Array<{ value: Segment; label: string }> = [
  { value: 'overview', label: 'Overview' },
  { value: 'exercises', label: 'Exercises' },
  { value: 'history', label: 'History' },
];

const OVERLINES: Record<Segment, string> = {
  overview: `Last ${OVERVIEW_WEEK_COUNT} weeks`,
  exercises: 'Your lifts',
  history: 'Training log',
};

export function ProgressScreen({
  route,
}: StaticScreenProps<{ segment: Segment } | undefined>): ReactElement {
  const navigation = useNavigation();
  const { movement, session, detail, clearSession } = useProgressSelection();
  const pastWorkoutSheet = useSheet<LocalDate | undefined>();
  const segment = route.params?.segment ?? 'overview';
  const isHistory = segment === 'history';

  function renderSegment(scrollProps: TabScrollProps): ReactElement {
    switch (segment) {
      case 'overview':
        return (
          <OverviewSegment
            scrollProps={scrollProps}
            onSelectMovement={movement.onSelect}
            onLogPastWorkout={() => pastWorkoutSheet.open(undefined)}
          />
        );
      case 'exercises':
        return (
          <ExercisesSegment
            scrollProps={scrollProps}
            onLogPastWorkout={() => pastWorkoutSheet.open(undefined)}
            {...movement}
          />
        );
      case 'history':
        return (
          <HistorySegment
            scrollProps={scrollProps}
            onLogPastWorkout={pastWorkoutSheet.open}
            {...session}
          />
        );
    }
  }

  function renderDetail(): ReactElement {
    const selectedId = isHistory ? detail.sessionId : detail.movementId;
    if (selectedId === undefined) {
      return (
        <StateMessage
          icon={ChartLine}
          title="Nothing to show yet"
          message="Your lifts and workouts open here."
        />
      );
    }
    return isHistory ? (
      <SessionDetail key={selectedId} sessionId={selectedId} onDeleted={clearSession} />
    ) : (
      <ExerciseProgress key={selectedId} movementId={selectedId} />
    );
  }

  const list = (
    <TabScreen
      overline={OVERLINES[segment]}
      title="Progress"
      action={
        isHistory ? (
          <IconButton
            icon={Plus}
            label="Log a past workout"
            onPress={() => pastWorkoutSheet.open(undefined)}
          />
        ) : (
          <IconButton
            icon={Weight}
            label="Body weight"
            onPress={() => navigation.navigate('BodyWeight')}
          />
        )
      }
      toolbar={
        <SegmentedControl
          label="Progress view"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={value =>
            navigation.navigate('Tabs', { screen: 'Progress', params: { segment: value } })
          }
        />
      }
    >
      {renderSegment}
    </TabScreen>
  );
  return (
    <>
      <ListDetailLayout list={list} detail={renderDetail()} />
      <PastWorkoutMenu
        key={pastWorkoutSheet.key}
        date={pastWorkoutSheet.value}
        {...pastWorkoutSheet.props}
      />
    </>
  );
}
