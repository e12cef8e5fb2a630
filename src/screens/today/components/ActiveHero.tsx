import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Overline } from '../../../components/text/Overline';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { describeStartTime } from '../../../domain/schedule/describeToday';
import type { Session } from '../../../domain/session/session';
import { listSets } from '../../../domain/workout/activeWorkout';
import { formatCount } from '../../../utils/formatNumber';
import { WorkoutHero } from './WorkoutHero';

interface ActiveHeroProps {
  session: Session;
  today: LocalDate;
}

export function ActiveHero({ session, today }: ActiveHeroProps): ReactElement {
  const navigation = useNavigation();
  const sets = listSets(session);
  const doneCount = sets.filter(({ set }) => set.done).length;
  return (
    <WorkoutHero
      overline={<Overline text="In progress" hasDot />}
      title={session.name}
      caption={describeStartTime(session, today)}
      highlight={
        sets.length > 0 ? `${doneCount} of ${formatCount(sets.length, 'set')} done` : undefined
      }
      movementIds={session.exercises.map(exercise => exercise.movementId)}
      action={
        <Button
          icon={Play}
          isIconFilled
          label="Resume"
          onPress={() => navigation.navigate('Workout')}
        />
      }
    />
  );
}
