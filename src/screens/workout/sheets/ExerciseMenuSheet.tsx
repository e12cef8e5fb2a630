import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Disc from 'lucide-react-native/icons/disc';
import Flame from 'lucide-react-native/icons/flame';
import Pin from 'lucide-react-native/icons/pin';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { formatSet } from '../../../domain/session/formatSet';
import type { SessionExercise } from '../../../domain/session/session';
import { skipExercise } from '../../../domain/workout/editExercises';
import { suggestWarmups } from '../../../domain/workout/warmups';
import { useAppSelector } from '../../../hooks/storeHooks';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { formatClock } from '../../../utils/formatDuration';
import { useAddSets } from '../hooks/useAddSets';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { useWorkoutControls } from '../WorkoutControls';

interface ExerciseMenuSheetProps extends SheetVisibility {
  exercise: SessionExercise;
}

export function ExerciseMenuSheet({
  exercise,
  ...sheetProps
}: ExerciseMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useWorkoutControls();
  const { movement, unit, barbell } = useExerciseDetails(exercise);
  const suggestedWarmups = suggestWarmups(exercise, barbell);
  const addSets = useAddSets(exercise.id, barbell);
  const { movementId } = exercise;
  const hasHistory = useAppSelector(state => movementId in selectTrainingSummary(state).movements);
  const applyUpdate = useWorkoutUpdate();
  const actions = compact([
    {
      label: 'Swap exercise',
      icon: ArrowLeftRight,
      onPress: () => openSheet({ name: 'swap', exercise }),
    },
    suggestedWarmups.length > 0 && {
      label: 'Add suggested warm-ups',
      caption: suggestedWarmups.map(set => formatSet(set, exercise.loadType, unit)).join(' · '),
      icon: Flame,
      onPress: () => addSets('warmup', suggestedWarmups.length),
    },
    { label: 'Add drop set', icon: ChevronsDown, onPress: () => addSets('drop') },
    {
      label: 'Rest between sets',
      caption: formatClock(exercise.restSec),
      icon: Timer,
      onPress: () => openSheet({ name: 'restLength', exercise }),
    },
    hasHistory && {
      label: 'Progress and records',
      icon: ChartLine,
      onPress: () => navigation.navigate('ExerciseProgress', { movementId }),
    },
    movement && {
      label: movement.note ? 'Edit pinned note' : 'Pin a note',
      caption: 'Shown whenever you train this exercise',
      icon: Pin,
      onPress: () => openSheet({ name: 'pinnedNote', exercise }),
    },
    barbell && {
      label: 'Bar and plates',
      icon: Disc,
      onPress: () => navigation.navigate('Barbell', { unit }),
    },
    {
      label: 'Skip exercise',
      icon: SkipForward,
      onPress: () => applyUpdate(workout => skipExercise(workout, exercise.id)),
    },
  ]);
  return (
    <MenuSheet
      hasLargeCloseButton
      title={exercise.name}
      caption={movement?.cue}
      actions={actions}
      {...sheetProps}
    />
  );
}
