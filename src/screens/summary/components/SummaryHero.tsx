import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BodyMap } from '../../../components/graphics/BodyMap';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { TrendLabel } from '../../../components/text/TrendLabel';
import { formatDate } from '../../../domain/calendar/formatDate';
import { getTrainedMuscles } from '../../../domain/movement/trainedMuscles';
import type { Session } from '../../../domain/session/session';
import { getVolumeChange, type VolumeChange } from '../../../domain/session/sessionOutcome';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectMovementLibrary, selectTrainingSummary } from '../../../store/log/logSelectors';
import { sizes, spacing, workoutSizes } from '../../../theme';
import { preventLineBreaks } from '../../../utils/preventLineBreaks';

interface SummaryHeroProps {
  session: Session;
}

const MAX_LARGE_TITLE_LENGTH = 10;

function describeVolumeChange({ percentage, previousDate }: VolumeChange): string {
  const date = preventLineBreaks(formatDate(previousDate, 'short'));
  return percentage === 0
    ? `Same volume as ${date}`
    : `${Math.abs(percentage)}% ${percentage > 0 ? 'more' : 'less'} volume than ${date}`;
}

export function SummaryHero({ session }: SummaryHeroProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const library = useAppSelector(selectMovementLibrary);
  const change = getVolumeChange(session, useAppSelector(selectTrainingSummary).recentSessions);
  const movements = session.exercises.flatMap(({ movementId }) => library.get(movementId) ?? []);
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.text}>
        <Overline icon={CircleCheck} text="Workout complete" />
        <AppText variant={session.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'tabTitle'}>
          {session.name}
        </AppText>
        <AppText variant="caption">{formatDate(session.date, 'long')}</AppText>
        {change && <TrendLabel change={change.percentage} text={describeVolumeChange(change)} />}
      </View>
      <BodyMap
        size={isNarrow ? workoutSizes.narrowBodyMap : sizes.bodyMapSmall}
        {...getTrainedMuscles(movements)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: spacing.iconGap, paddingVertical: spacing.sm },
});
