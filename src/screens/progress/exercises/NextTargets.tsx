import { Fragment, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatRelativeDate } from '../../../domain/schedule/formatSchedule';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectNextTargets } from '../../../store/progress/progressSelectors';
import { TargetCard } from '../../targets/components/TargetCard';
import { ReasonSheet } from '../../targets/ReasonSheet';

interface NextTargetsProps {
  movementId: string;
  today: LocalDate;
  style: StyleProp<ViewStyle>;
}

/** The next target of each plan entry that trains the movement. A press explains it. */
export function NextTargets({ movementId, today, style }: NextTargetsProps): ReactElement | null {
  const allTargets = useAppSelector(state => selectNextTargets(state, today));
  const [explainedId, setExplainedId] = useState<string>();
  const targets = allTargets.filter(({ movement }) => movement.id === movementId);
  const explained = targets.find(({ exercise }) => exercise.id === explainedId);
  if (targets.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      {targets.map(({ exercise, day, date, plan, lastResult }) => (
        <Fragment key={exercise.id}>
          <SectionHeader
            title="Next target"
            caption={`${day.name} · ${formatRelativeDate(date, today)}`}
          />
          <AppPressable onPress={() => setExplainedId(exercise.id)}>
            <TargetCard plan={plan} previousPlan={lastResult?.exercise.plan} />
          </AppPressable>
        </Fragment>
      ))}
      <ReasonSheet
        target={
          explained
            ? { ...explained, name: explained.movement.name, exerciseId: explained.exercise.id }
            : null
        }
        date={explained?.date ?? today}
        onClose={() => setExplainedId(undefined)}
      />
    </View>
  );
}
