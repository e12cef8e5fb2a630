import { useIsFocused } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { SkeletonList } from '../../components/states/SkeletonList';
import { StateMessage } from '../../components/states/StateMessage';
import { useGetSessionQuery } from '../../store/log/sessionApi';
import { DetailScreen } from '../progress/components/DetailScreen';
import { ReadFailureBanner } from '../recovery/ReadFailureBanner';
import { SavedSession } from './SavedSession';

interface SessionDetailProps {
  sessionId: string;
  /** Omitted in the detail pane. */
  onBack?: () => void;
  onDeleted: () => void;
}

export function SessionDetail({ sessionId, onBack, onDeleted }: SessionDetailProps): ReactElement {
  const { currentData: session, error } = useGetSessionQuery(sessionId);
  // A screen that slides out after its own deletion has lost focus, and shows no message.
  const isFocused = useIsFocused();
  if (session) {
    return <SavedSession session={session} onBack={onBack} onDeleted={onDeleted} />;
  }
  return (
    <DetailScreen overline="Training log" title="Workout" onBack={onBack}>
      {error && <ReadFailureBanner title="This workout couldn’t be read" error={error} />}
      {session === null && isFocused && (
        <StateMessage
          icon={CalendarX}
          title="Workout not found"
          message="It was deleted, here or on another device."
        />
      )}
      {session === undefined && !error && <SkeletonList label="Loading workout" />}
    </DetailScreen>
  );
}
