import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SessionDetail } from './SessionDetail';

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const navigation = useNavigation();
  const { sessionId } = route.params;
  return (
    <SessionDetail
      key={sessionId}
      sessionId={sessionId}
      onBack={navigation.goBack}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
