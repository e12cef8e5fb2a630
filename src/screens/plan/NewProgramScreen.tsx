import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ProgramChoices } from './newProgram/ProgramChoices';

export function NewProgramScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title="New program" onBack={navigation.goBack}>
      <ProgramChoices />
    </PushedScreen>
  );
}
