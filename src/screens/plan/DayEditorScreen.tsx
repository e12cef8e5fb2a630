import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { useAppSelector } from '../../hooks/storeHooks';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectProgramRecords } from '../../store/plan/planSelectors';
import { RemovedScreen } from './components/RemovedScreen';
import { DayEditor } from './dayEditor/DayEditor';
import { useDayDraft } from './dayEditor/useDayDraft';
import { useDaySelection } from './useDaySelection';

type DayEditorScreenProps = StaticScreenProps<{ programId: string; dayId: string }>;

export function DayEditorScreen({ route: { params } }: DayEditorScreenProps): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector(state => selectProgramRecords(state, params.programId));
  const [dayId] = useDaySelection(records, params.dayId);
  const draft = useDayDraft(records, dayId);
  const guard = useUnsavedChangesGuard(draft?.isDirty ?? false);
  if (!draft) {
    return <RemovedScreen subject="Day" />;
  }
  return (
    <>
      <DayEditor
        draft={draft}
        onBack={navigation.goBack}
        onSaved={guard.leaveScreen}
        onDeleted={guard.leaveScreen}
      />
      <DiscardChangesSheet {...guard.sheetProps} />
    </>
  );
}
