import { compact } from 'es-toolkit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StateMessage } from '../../../components/states/StateMessage';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from '../../../domain/movement/movementLabels';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary, selectTrainingSummary } from '../../../store/log/logSelectors';
import { useGetMovementHistoryQuery } from '../../../store/progress/movementHistoryApi';
import { progressSizes } from '../../../theme';
import { ChartPageSkeleton } from '../components/ChartPageSkeleton';
import { DetailScreen } from '../components/DetailScreen';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseHistory } from './ExerciseHistory';

interface ExerciseProgressProps {
  movementId: string;
  /** Omitted in the detail pane. */
  onBack?: () => void;
}

export function ExerciseProgress({ movementId, onBack }: ExerciseProgressProps): ReactElement {
  const isExpanded =
    useWindowDimensions().width >= progressSizes.twoColumnDetailBreakpoint && !onBack;
  const movement = useAppSelector(selectMovementLibrary).get(movementId);
  const summary = useAppSelector(selectTrainingSummary).movements[movementId];
  const { currentData: history, error } = useGetMovementHistoryQuery(movementId);
  const facts = movement
    ? [
        movement.muscleGroup && MUSCLE_GROUP_LABELS[movement.muscleGroup],
        EQUIPMENT_LABELS[movement.equipment],
      ]
    : [];

  function renderContent(): ReactElement {
    if (error) {
      return <ReadFailureBanner title="This history couldn’t be read" error={error} />;
    }
    if (!movement || !summary) {
      return (
        <StateMessage
          icon={ChartLine}
          title="No sets yet"
          message="Log this exercise in a workout and its chart and records start here."
        />
      );
    }
    return history ? (
      <ExerciseHistory
        movement={movement}
        summary={summary}
        history={history}
        hasTwoColumns={isExpanded}
      />
    ) : (
      <ChartPageSkeleton hasMetricPicker label="Loading history" />
    );
  }

  return (
    <DetailScreen
      overline={compact(facts).join(' · ')}
      title={movement?.name ?? 'Exercise'}
      action={movement && <ExerciseActions movement={movement} isExpanded={isExpanded} />}
      isScrollable={false}
      onBack={onBack}
    >
      {renderContent()}
    </DetailScreen>
  );
}
