import { sumBy } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../components/buttons/Button';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { StateMessage } from '../../../components/states/StateMessage';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { estimateDayMinutes } from '../../../domain/program/estimateDayMinutes';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { formatDuration } from '../../../utils/formatDuration';
import { formatCount } from '../../../utils/formatNumber';
import { DayEditorFooter } from './DayEditorFooter';
import { DayFields } from './DayFields';
import { DeleteDayButton } from './DeleteDayButton';
import { ExerciseList } from './ExerciseList';
import { StartDayButton } from './StartDayButton';
import type { DayDraft } from './useDayDraft';

interface DayEditorProps {
  draft: DayDraft;
  /** Omit in the detail pane of a wide layout. */
  onBack?: () => void;
  onSaved: () => void;
  onDeleted: () => void;
}

export function DayEditor({ draft, onBack, onSaved, onDeleted }: DayEditorProps): ReactElement {
  const library = useAppSelector(selectMovementLibrary);
  const scrollRef = useAnimatedRef<ScrollViewInstance>();
  const entries = draft.groups.flat();
  const setCount = sumBy(entries, ({ exercise }) => exercise.setCount);
  const minutes = estimateDayMinutes(draft.day, draft.records.exercises, library);
  const canStart = draft.records.program.active && !draft.isDirty && entries.length > 0;

  async function submitDay(): Promise<void> {
    if (await draft.saveDay()) {
      onSaved();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <PushedScreen
      title={draft.isNew ? 'New day' : 'Edit day'}
      scrollRef={scrollRef}
      onBack={onBack}
      action={<Button isCompact label="Save" isBusy={draft.isSaving} onPress={submitDay} />}
      footer={<DayEditorFooter draft={draft} onRetry={submitDay} />}
    >
      <DayFields draft={draft} />
      {entries.length > 0 && (
        <SectionHeader
          title={formatCount(entries.length, 'exercise')}
          caption={`${formatCount(setCount, 'set')} · about ${formatDuration(minutes * 60)}`}
        />
      )}
      <ExerciseList draft={draft} scrollRef={scrollRef} />
      {entries.length === 0 && (
        <StateMessage
          icon={Dumbbell}
          title="No exercises yet"
          message="Each lift you add starts with sets, reps and rest that suit your goal."
        />
      )}
      {!draft.isNew && (
        <View style={styles.actions}>
          {canStart && <StartDayButton programDayId={draft.day.id} />}
          <DeleteDayButton draft={draft} onDeleted={onDeleted} />
        </View>
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
