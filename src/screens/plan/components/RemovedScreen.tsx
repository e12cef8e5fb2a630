import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { StateMessage } from '../../../components/states/StateMessage';

interface RemovedScreenProps {
  subject: 'Program' | 'Day' | 'Exercise';
}

/** Stands in for a screen whose record was deleted while it was open. */
export function RemovedScreen({ subject }: RemovedScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PushedScreen title={subject} onBack={navigation.goBack}>
      <StateMessage
        icon={SearchX}
        title={`${subject} deleted`}
        message="Workouts you have logged stay in your history."
      />
    </PushedScreen>
  );
}
