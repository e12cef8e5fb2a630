import type { ReactElement } from 'react';
import { BodyThumbnail } from '../../../components/graphics/BodyThumbnail';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import type { Movement } from '../../../domain/movement/movement';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from '../../../domain/movement/movementLabels';
import { getMuscleGroupColor } from '../../../theme';

interface MovementRowProps extends Omit<ListRowProps, 'label' | 'caption' | 'leading'> {
  movement: Movement;
}

export function MovementRow({ movement, ...rowProps }: MovementRowProps): ReactElement {
  const { name, muscleGroup, primaryMuscles, secondaryMuscles, equipment, isCustom } = movement;
  const caption = (
    <>
      {muscleGroup && (
        <>
          <AppText variant="footnoteStrong" color={getMuscleGroupColor(muscleGroup)}>
            {MUSCLE_GROUP_LABELS[muscleGroup]}
          </AppText>
          {' · '}
        </>
      )}
      {EQUIPMENT_LABELS[equipment]}
      {isCustom && ' · Custom'}
    </>
  );
  return (
    <ListRow
      label={name}
      caption={caption}
      leading={
        <BodyThumbnail primaryMuscles={primaryMuscles} secondaryMuscles={secondaryMuscles} />
      }
      {...rowProps}
    />
  );
}
