import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Banner } from '../../components/states/Banner';
import { AppText } from '../../components/text/AppText';
import { Overline } from '../../components/text/Overline';
import { formatDate } from '../../domain/calendar/formatDate';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheet } from '../../hooks/useSheet';
import { selectMovementLibrary, selectTrainingSummary } from '../../store/log/logSelectors';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { RemovedScreen } from '../plan/components/RemovedScreen';
import { CustomMovementMenu } from './components/CustomMovementMenu';
import { MovementHero } from './components/MovementHero';
import { MovementUses } from './components/MovementUses';
import { MovementNoteSheet } from './MovementNoteSheet';

type MovementScreenProps = StaticScreenProps<{ movementId: string }>;

export function MovementScreen({ route }: MovementScreenProps): ReactElement {
  const { movementId } = route.params;
  const navigation = useNavigation();
  const movement = useAppSelector(selectMovementLibrary).get(movementId);
  const summary = useAppSelector(selectTrainingSummary).movements[movementId];
  const noteSheet = useSheet();
  if (!movement) {
    return <RemovedScreen subject="Exercise" />;
  }

  return (
    <PushedScreen
      title="Exercise"
      onBack={navigation.goBack}
      action={movement.isCustom && <CustomMovementMenu movement={movement} />}
    >
      {movement.isArchived && (
        <Banner
          icon={Archive}
          title="Archived"
          message="It keeps its history and isn’t offered when you add an exercise."
        />
      )}
      <MovementHero movement={movement} />
      {movement.cue !== '' && (
        <Card style={styles.cue}>
          <Overline icon={Lightbulb} text="Cue" color={colors.textChart} />
          <AppText>{movement.cue}</AppText>
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon={Pin}
          label={movement.note || 'Pin a note'}
          caption={movement.note ? 'Pinned note' : 'Seat height, grip or stance'}
          onPress={noteSheet.open}
        />
        <ListRow
          icon={ChartLine}
          iconColor={colors.textChart}
          label="Progress and records"
          caption={
            summary
              ? `${formatCount(summary.sessionCount, 'workout')} since ${formatDate(summary.firstDate, 'withYear')}`
              : 'Appears once you log it'
          }
          onPress={summary && (() => navigation.navigate('ExerciseProgress', { movementId }))}
        />
      </ListGroup>
      <MovementUses movement={movement} />
      <MovementNoteSheet key={noteSheet.key} movement={movement} {...noteSheet.props} />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  cue: { gap: spacing.iconGap },
});
