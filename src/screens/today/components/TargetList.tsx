import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatRelativeDate } from '../../../domain/schedule/formatSchedule';
import type { ActiveOverview, PlannedOverview } from '../../../domain/schedule/todayOverview';
import { formatCount } from '../../../utils/formatNumber';
import { ReasonSheet } from '../../targets/ReasonSheet';
import { TargetRow } from '../../targets/TargetRow';

interface TargetListProps {
  overview: PlannedOverview | ActiveOverview;
  today: LocalDate;
}

function getHeading({ overview, today }: TargetListProps): { title: string; caption: string } {
  if (overview.kind === 'inProgress' || overview.kind === 'due' || overview.kind === 'missed') {
    const setCount = sumBy(overview.targets, ({ plan }) => plan.prescription.setCount);
    return { title: 'Today’s targets', caption: formatCount(setCount, 'set') };
  }
  const { day, date } = overview.workout;
  return { title: 'Next targets', caption: `${day.name} · ${formatRelativeDate(date, today)}` };
}

export function TargetList(props: TargetListProps): ReactElement {
  const { targets, targetDate } = props.overview;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTarget = targets.find(target => target.id === selectedId) ?? null;
  // Without this, a sheet that a change of workout closed would reopen when its target returns.
  if (selectedId && !selectedTarget) {
    setSelectedId(null);
  }
  return (
    <>
      {targets.length > 0 && (
        <ListGroup {...getHeading(props)}>
          {targets.map(({ id, name, movement, plan, supersetLetter }) => (
            <TargetRow
              key={id}
              name={name}
              muscleGroup={movement.muscleGroup}
              plan={plan}
              supersetLetter={supersetLetter}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ListGroup>
      )}
      <ReasonSheet target={selectedTarget} date={targetDate} onClose={() => setSelectedId(null)} />
    </>
  );
}
