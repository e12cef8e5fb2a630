import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createCustomMovementSchema,
  type CustomMovementValues,
} from '../../domain/movement/customMovement';
import type { Movement, MovementDefinition } from '../../domain/movement/movement';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction, type SaveAction } from '../../hooks/useSaveAction';
import { selectMovementLibrary } from '../../store/log/logSelectors';
import { createCustomMovement, saveMovementDefinition } from '../../store/plan/movementThunks';

export interface CustomMovementFormOptions {
  /** The movement to edit. Without it, the form creates one. */
  movement?: Movement;
  initialName?: string;
  onCreated?: (movement: Movement) => void;
  onClose: () => void;
}

interface CustomMovementForm extends Pick<SaveAction, 'isSaving' | 'errorMessage'> {
  form: UseFormReturn<CustomMovementValues, unknown, MovementDefinition>;
  submitForm(): void;
}

export function useCustomMovementForm({
  movement,
  initialName = '',
  onCreated,
  onClose,
}: CustomMovementFormOptions): CustomMovementForm {
  const dispatch = useAppDispatch();
  const library = useAppSelector(selectMovementLibrary);
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const otherMovements = [...library.values()].filter(({ id }) => id !== movement?.id);
  const form = useForm<CustomMovementValues, unknown, MovementDefinition>({
    resolver: zodResolver(createCustomMovementSchema(otherMovements)),
    defaultValues: movement ?? {
      name: initialName,
      primaryMuscles: [],
      secondaryMuscles: [],
      equipment: 'barbell',
      loadType: 'external',
      cue: '',
    },
  });

  async function saveDefinition(definition: MovementDefinition): Promise<void> {
    if (movement) {
      await dispatch(saveMovementDefinition(movement.id, definition));
    } else {
      const createdMovement = await dispatch(createCustomMovement(definition));
      onCreated?.(createdMovement);
    }
    onClose();
  }

  const submitForm = form.handleSubmit(definition => runSave(() => saveDefinition(definition)));
  return { form, submitForm: () => submitForm(), isSaving, errorMessage };
}
