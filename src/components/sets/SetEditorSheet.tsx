import { omit } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionExercise, SetKind, SetLog } from '../../domain/session/session';
import { isWeightMissing } from '../../domain/session/setInput';
import type { Barbell } from '../../domain/weight/plates';
import type { WeightUnit } from '../../domain/weight/weight';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { FieldError } from '../forms/FieldError';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Sheet } from '../sheets/Sheet';
import { EffortPicker } from './EffortPicker';
import { PlateDiagram } from './PlateDiagram';
import { SetFields } from './SetFields';

export type SetValues = Omit<SetLog, 'id' | 'done'>;

interface SetEditorSheetProps {
  /** The sheet is visible while this is set. A done set also offers its type and effort. */
  entry: { exercise: Pick<SessionExercise, 'name' | 'loadType' | 'plan'>; set: SetLog } | null;
  title: string;
  unit: WeightUnit;
  barbell?: Barbell | null;
  error?: string | null;
  /** The sheet stays open until the caller hides it, so that a failure can be shown in `error`. */
  onSave: (values: SetValues) => void;
  /** Adds Done as the main button, beside Save. */
  onLog?: (values: SetValues) => void;
  onRemove?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

function listKindOptions(initialKind: SetKind): Array<{ value: SetKind; label: string }> {
  return [
    { value: 'warmup', label: 'Warm-up' },
    { value: initialKind === 'added' ? 'added' : 'working', label: 'Working' },
    { value: 'drop', label: 'Drop' },
  ];
}

export function SetEditorSheet({
  entry,
  unit,
  barbell,
  error,
  onSave,
  onLog,
  onRemove,
  children,
  ...sheetProps
}: SetEditorSheetProps): ReactElement {
  const [draft, setDraft] = useState<{ set: SetLog; isSubmitted?: boolean } | null>(null);
  if (draft && draft.set.id !== entry?.set.id) {
    setDraft(null);
  }
  if (!entry) {
    return <Sheet isVisible={false} {...sheetProps} />;
  }
  const { exercise } = entry;
  const set = draft?.set ?? entry.set;
  const isInvalid = isWeightMissing(set, exercise.loadType);

  function changeSet(changes: Partial<SetLog>): void {
    setDraft({ set: { ...set, ...changes } });
  }

  function submitSet(onSubmit: (values: SetValues) => void): void {
    setDraft({ set, isSubmitted: true });
    if (!isInvalid) {
      onSubmit(omit(set, ['id', 'done']));
    }
  }

  const footer = (
    <>
      <FieldError message={error} />
      <View style={styles.buttons}>
        {onRemove && (
          <IconButton
            isLarge
            icon={Trash2}
            color={colors.textDanger}
            label="Remove set"
            onPress={onRemove}
            style={styles.remove}
          />
        )}
        <Button
          variant={onLog ? 'secondary' : 'primary'}
          label="Save"
          onPress={() => submitSet(onSave)}
          style={styles.save}
        />
        {onLog && (
          <Button icon={Check} label="Done" onPress={() => submitSet(onLog)} style={styles.done} />
        )}
      </View>
    </>
  );
  return (
    <Sheet isVisible hasLargeCloseButton overline={exercise.name} footer={footer} {...sheetProps}>
      <SetFields
        exercise={exercise}
        set={set}
        unit={unit}
        weightError={isInvalid && draft?.isSubmitted ? 'Enter a weight.' : null}
        onChange={changeSet}
      />
      {barbell && set.weight && (
        <PlateDiagram variant="raised" weight={set.weight} barbell={barbell} />
      )}
      {set.done && (
        <>
          <SegmentedControl
            label="Set type"
            options={listKindOptions(entry.set.kind)}
            value={set.kind}
            onChange={kind => changeSet({ kind })}
          />
          <EffortPicker rpe={set.rpe} onChange={rpe => changeSet({ rpe })} />
        </>
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  remove: { borderRadius: radii.card },
  save: { flexGrow: 1 },
  done: { flexGrow: 4 },
});
