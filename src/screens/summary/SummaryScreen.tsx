import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { AppText } from '../../components/text/AppText';
import { useGetSessionQuery } from '../../store/log/sessionApi';

export function SummaryScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { data: session } = useGetSessionQuery(route.params.sessionId);
  return (
    <PushedScreen title="Workout complete" onBack={useNavigation().goBack}>
      <AppText>{session?.name}</AppText>
    </PushedScreen>
  );
}
