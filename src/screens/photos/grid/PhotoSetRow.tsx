import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatSetDate } from '../../../domain/photos/photoLabels';
import type { PhotoSetReference } from '../../../domain/photos/photoSet';
import { formatWeight } from '../../../domain/weight/formatWeight';
import { spacing } from '../../../theme';
import { PoseTiles } from '../components/PoseTiles';
import { Thumbnail } from '../components/Thumbnail';
import { useBodyWeight } from '../components/useBodyWeight';

interface PhotoSetRowProps {
  set: PhotoSetReference;
  today: LocalDate;
  /** False under another set of the same date. */
  hasHeading: boolean;
}

export function PhotoSetRow({ set, today, hasHeading }: PhotoSetRowProps): ReactElement {
  const navigation = useNavigation();
  const bodyWeight = useBodyWeight(set.date);
  return (
    <View style={styles.row}>
      {hasHeading && (
        <View style={styles.heading}>
          <AppText variant="exerciseName" role="heading">
            {formatSetDate(set.date, today)}
          </AppText>
          {bodyWeight && <AppText variant="caption">{formatWeight(bodyWeight)}</AppText>}
        </View>
      )}
      <PoseTiles
        renderPhoto={pose => <Thumbnail set={set} pose={pose} />}
        onPress={pose => navigation.navigate('PhotoViewer', { set, pose })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.cardGap,
    paddingHorizontal: spacing.xxs,
  },
});
