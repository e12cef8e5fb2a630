import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Banner } from '../../components/states/Banner';
import type { Session } from '../../domain/session/session';
import { listRecordResults } from '../../domain/statistics/recordResults';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheet } from '../../hooks/useSheet';
import { useStartWorkout } from '../../hooks/useStartWorkout';
import { selectMovementLibrary } from '../../store/log/logSelectors';
import { useGetImprovementsQuery } from '../../store/progress/historyApi';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { HealthCard } from '../health/HealthCard';
import { DetailScreen } from '../progress/components/DetailScreen';
import { SessionEditor } from './editor/SessionEditor';
import { useSavedSession } from './useSavedSession';

/** Matches `65 → 62.5 kg`. */
const TARGET_CHANGE_PATTERN = /\S+ → \S+( \S+)?/g;

interface SavedSessionProps {
  session: Session;
  /** Omitted in the detail pane. */
  onBack?: () => void;
  onDeleted: () => void;
}

export function SavedSession({ session, onBack, onDeleted }: SavedSessionProps): ReactElement {
  const isWide = useIsWideLayout();
  const { notice, dismissNotice, applyEdit, deleteWithUndo } = useSavedSession(session, {
    isPaneHidden: !isWide && onBack === undefined,
    onDeleted,
  });
  const workoutStarter = useStartWorkout();
  const menu = useSheet();
  const library = useAppSelector(selectMovementLibrary);
  const { currentData = [] } = useGetImprovementsQuery({
    startDate: session.date,
    endDate: session.date,
  });
  const recordResults = listRecordResults(
    currentData.filter(({ entry }) => entry.id === session.id),
    library,
  );

  return (
    <DetailScreen
      overline="Workout"
      title={session.name}
      action={<IconButton icon={Ellipsis} label="Workout options" onPress={menu.open} />}
      footer={
        notice && (
          <Banner
            isAnnounced
            message={notice.message.replace(TARGET_CHANGE_PATTERN, preventLineBreaks)}
            action={{ label: 'Undo', onPress: notice.onUndo }}
            onDismiss={dismissNotice}
          />
        )
      }
      onBack={onBack}
    >
      <SessionEditor session={session} recordResults={recordResults} onEdit={applyEdit} />
      <HealthCard date={session.date} startedAt={session.startedAt} endedAt={session.endedAt} />
      <MenuSheet
        title={session.name}
        actions={[
          {
            icon: Repeat,
            label: 'Repeat workout',
            caption: 'Start these exercises now',
            onPress: () => workoutStarter.startWorkout({ kind: 'repeat', sessionId: session.id }),
          },
          { icon: Trash2, label: 'Delete workout', isDestructive: true, onPress: deleteWithUndo },
        ]}
        {...menu.props}
      />
    </DetailScreen>
  );
}
