import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { StateMessage } from '../../components/states/StateMessage';
import { AppText } from '../../components/text/AppText';
import { sortByWeekday } from '../../domain/program/program';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectInactivePrograms } from '../../store/plan/planSelectors';
import { ProgramSummaryCard } from './components/ProgramSummaryCard';

export function ProgramsScreen(): ReactElement {
  const navigation = useNavigation();
  const programs = useAppSelector(selectInactivePrograms);
  const openNewProgram = (): void => navigation.navigate('NewProgram');
  return (
    <PushedScreen
      title="Other programs"
      onBack={navigation.goBack}
      action={<IconButton icon={Plus} label="New program" onPress={openNewProgram} />}
    >
      {programs.map(({ id, name, days }) => {
        const dayNames = sortByWeekday(days).map(day => day.name);
        return (
          <ProgramSummaryCard
            key={id}
            name={name}
            description={dayNames.join(' · ') || 'No days yet'}
            days={days}
            onPress={() => navigation.navigate('Program', { programId: id })}
          />
        );
      })}
      {programs.length > 0 ? (
        <AppText variant="caption" align="center">
          Open a program to edit it or make it active.
        </AppText>
      ) : (
        <StateMessage
          icon={Layers}
          title="No other programs"
          message="Keep one for travel or your next block, and switch when you like."
          action={{ label: 'Choose a program', onPress: openNewProgram }}
        />
      )}
    </PushedScreen>
  );
}
