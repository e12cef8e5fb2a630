import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { BodyThumbnail } from '../../../components/graphics/BodyThumbnail';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import { getTrainedMuscles } from '../../../domain/movement/trainedMuscles';
import type { DayChange } from '../../../domain/planner/planChanges';
import { colors, iconSizes } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { preventLineBreaks } from '../../../utils/preventLineBreaks';
import { ChangeTag } from './ChangeTag';
import { DraftExerciseRow } from './DraftExerciseRow';

interface DraftDayCardProps {
  change: DayChange;
  /** In an adjustment, an unchanged day starts collapsed. */
  isAdjustment: boolean;
}

export function DraftDayCard({ change, isAdjustment }: DraftDayCardProps): ReactElement {
  const { day, kind, notes, exercises } = change;
  const isCollapsible = isAdjustment && kind === 'unchanged';
  const [isExpanded, setIsExpanded] = useState(false);
  const separator = useIsNarrowLayout() && isAdjustment ? '\n' : ' · ';
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const headerProps: Partial<ListRowProps> = isCollapsible
    ? {
        value: 'No changes',
        trailing: <Chevron size={iconSizes.row} color={colors.textSecondary} />,
        'aria-expanded': isExpanded,
        onPress: () => setIsExpanded(!isExpanded),
      }
    : { trailing: <ChangeTag kind={kind} /> };
  const facts = [
    formatWeekday(day.weekday, 'weekday'),
    preventLineBreaks(formatCount(day.exercises.length, 'exercise')),
  ];
  return (
    <ListGroup>
      <ListRow
        leading={
          <BodyThumbnail {...getTrainedMuscles(day.exercises.map(({ movement }) => movement))} />
        }
        label={day.name}
        caption={[...facts, ...notes].join(separator)}
        hasChevron={false}
        {...headerProps}
      />
      {(isExpanded || !isCollapsible) &&
        exercises.map(exercise => (
          <DraftExerciseRow
            key={exercise.planned.exercise.id}
            change={exercise}
            pairs={day.pairs}
            isRemoved={kind === 'removed' || exercise.kind === 'removed'}
          />
        ))}
    </ListGroup>
  );
}
