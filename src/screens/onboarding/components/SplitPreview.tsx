import type { ReactElement } from 'react';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { getCatalogMovement } from '../../../data/movements/catalog';
import { buildStarterPlan } from '../../../data/templates/starterPlan';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import { MUSCLE_GROUP_LABELS } from '../../../domain/movement/movementLabels';
import { listMuscleGroups } from '../../../domain/movement/trainedMuscles';
import type { Answers } from '../../../domain/onboarding/onboardingDraft';
import { formatCount } from '../../../utils/formatNumber';

interface SplitPreviewProps {
  answers: Answers;
}

export function SplitPreview({ answers }: SplitPreviewProps): ReactElement {
  const { days } = buildStarterPlan(answers);
  return (
    <ListGroup title="Your split" caption={`${formatCount(days.length, 'day')} a week`}>
      {days.map(({ name, weekday, exercises }) => {
        const groups = listMuscleGroups(
          exercises.map(({ movementId }) => getCatalogMovement(movementId)),
        );
        return (
          <ListRow
            key={weekday}
            accessible
            leading={<MuscleStripe muscleGroup={groups[0] ?? null} />}
            label={name}
            caption={groups.map(group => MUSCLE_GROUP_LABELS[group]).join(' · ')}
            value={formatWeekday(weekday, 'shortWeekday')}
          />
        );
      })}
    </ListGroup>
  );
}
