import { difference } from 'es-toolkit';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Fragment, useState, type ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { Session } from '../../../domain/session/session';
import { findNextDate, listNextTargets } from '../../../domain/session/sessionOutcome';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { selectTrainingContext } from '../../../store/log/logSelectors';
import { selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { colors } from '../../../theme';
import { StallOffer } from '../../planner/components/StallOffer';
import { ReasonSheet } from '../../targets/ReasonSheet';
import { TargetRow } from '../../targets/TargetRow';
import { AdviceRow } from './AdviceRow';
import { JustTodaySheet } from './JustTodaySheet';
import { UnplannedExercises } from './UnplannedExercises';

interface NextTargetsProps {
  session: Session;
}

export function NextTargets({ session }: NextTargetsProps): ReactElement {
  const targets = listNextTargets(useAppSelector(selectTrainingContext), session);
  const nextDate = findNextDate(useAppSelector(selectSchedule), session);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const justTodaySheet = useSheet();
  const selected = targets.find(({ performed }) => performed.id === selectedId);
  const unplannedExercises = difference(
    session.exercises,
    targets.map(({ performed }) => performed),
  );
  return (
    <>
      {targets.length > 0 && (
        <ListGroup title="Next time" caption={nextDate && formatDate(nextDate, 'long')}>
          {targets.map(({ performed, exercise, movement, plan, previousTarget, advice }) => (
            <Fragment key={performed.id}>
              <TargetRow
                name={performed.name}
                muscleGroup={movement.muscleGroup}
                plan={plan}
                previousTarget={previousTarget}
                onPress={() => setSelectedId(performed.id)}
              />
              {advice && <AdviceRow exercise={exercise} advice={advice} />}
            </Fragment>
          ))}
          <ListRow
            icon={CalendarOff}
            iconColor={colors.textChart}
            label="Just today"
            caption="Keep an off day from changing a target"
            onPress={() => justTodaySheet.open()}
          />
        </ListGroup>
      )}
      <StallOffer reasons={targets.map(({ plan }) => plan.target.reason)} />
      {unplannedExercises.length > 0 && <UnplannedExercises exercises={unplannedExercises} />}
      <ReasonSheet
        target={
          selected
            ? { ...selected, name: selected.performed.name, exerciseId: selected.exercise.id }
            : null
        }
        date={nextDate ?? session.date}
        onClose={() => setSelectedId(null)}
      />
      <JustTodaySheet sessionId={session.id} targets={targets} {...justTodaySheet.props} />
    </>
  );
}
