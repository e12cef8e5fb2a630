import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectProgramRecords } from '../../store/plan/planSelectors';
import { activateProgram } from '../../store/plan/programThunks';
import { DayList } from './components/DayList';
import { ProgramCard } from './components/ProgramCard';
import { RemovedScreen } from './components/RemovedScreen';
import { useReturnToPlan } from './useReturnToPlan';

type ProgramScreenProps = StaticScreenProps<{ programId: string }>;

export function ProgramScreen({ route }: ProgramScreenProps): ReactElement {
  const { programId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const returnToPlan = useReturnToPlan();
  const { runSave, isSaving } = useSaveAction();
  const records = useAppSelector(state => selectProgramRecords(state, programId));
  if (!records) {
    return <RemovedScreen subject="Program" />;
  }

  const activateButton = (
    <Button
      label="Make this my active program"
      isBusy={isSaving}
      onPress={() => runSave(() => dispatch(activateProgram(programId)).then(returnToPlan))}
    />
  );
  return (
    <PushedScreen
      title="Program"
      onBack={navigation.goBack}
      footer={!records.program.active && activateButton}
    >
      <ProgramCard records={records} onDeleted={navigation.goBack} />
      <DayList
        records={records}
        onOpenDay={dayId => navigation.navigate('DayEditor', { programId, dayId })}
      />
    </PushedScreen>
  );
}
