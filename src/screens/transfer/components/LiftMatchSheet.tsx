import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/states/Banner';
import { isCompatibleMovement, type LiftMatch } from '../../../domain/import/matchLifts';
import type { Movement } from '../../../domain/movement/movement';
import { MovementPickerSheet } from '../../library/MovementPickerSheet';

interface LiftMatchSheetProps {
  lift: LiftMatch;
  isVisible: boolean;
  onChange: (lift: LiftMatch) => void;
  onClose: () => void;
}

export function LiftMatchSheet({
  lift,
  onChange,
  ...sheetProps
}: LiftMatchSheetProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setMovementId(movementId: string | null): void {
    onChange({ ...lift, movementId });
    sheetProps.onClose();
  }

  function selectMovement(movement: Movement): void {
    if (isCompatibleMovement(lift, movement)) {
      setMovementId(movement.id);
    } else {
      const [setMeasure, movementMeasure] = lift.isTimed
        ? ['seconds', 'reps']
        : ['reps', 'seconds'];
      setErrorMessage(
        `These sets are in ${setMeasure}, and ${movement.name} counts ${movementMeasure}. Choose another exercise.`,
      );
    }
  }

  return (
    <MovementPickerSheet
      {...sheetProps}
      title="Match to an exercise"
      caption={lift.name}
      replacedMovementId={lift.movementId ?? undefined}
      footer={
        lift.movementId && (
          <Button
            variant="secondary"
            isCompact
            icon={Plus}
            label="Keep as a new exercise"
            onPress={() => setMovementId(null)}
          />
        )
      }
      onSelect={selectMovement}
    >
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </MovementPickerSheet>
  );
}
