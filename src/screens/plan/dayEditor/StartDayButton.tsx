import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { useStartWorkout } from '../../../hooks/useStartWorkout';

interface StartDayButtonProps {
  programDayId: string;
}

export function StartDayButton({ programDayId }: StartDayButtonProps): ReactElement {
  const { startWorkout, isStarting } = useStartWorkout();
  return (
    <Button
      variant="tertiary"
      icon={Play}
      label="Start workout"
      isBusy={isStarting}
      onPress={() => startWorkout({ kind: 'day', programDayId })}
    />
  );
}
