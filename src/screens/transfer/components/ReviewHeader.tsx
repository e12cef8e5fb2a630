import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { quoteCell } from '../../../domain/import/csv/parseSetRow';
import type { ImportReview } from '../../../domain/import/importReview';
import { formatKindCounts, listUnknownMarkers } from '../../../domain/import/setMarkers';
import { colors, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { formatDateSpan } from '../formatDateSpan';
import { HeroCard } from './HeroCard';
import { ImportStats } from './ImportStats';

interface ReviewHeaderProps {
  fileName: string;
  review: ImportReview;
  onShowSkippedRows: () => void;
  onPressMarker: (marker: string) => void;
}

export function ReviewHeader({
  fileName,
  review,
  onShowSkippedRows,
  onPressMarker,
}: ReviewHeaderProps): ReactElement {
  const { source, workouts, newWorkouts, skippedRows } = review;
  const hasNewWorkouts = newWorkouts.length > 0;
  const duplicateCount = workouts.length - newWorkouts.length;
  return (
    <View style={styles.header}>
      <HeroCard
        icon={FileSpreadsheet}
        overline={`From ${source}`}
        title={
          hasNewWorkouts ? formatCount(newWorkouts.length, 'new workout') : 'Nothing new to import'
        }
        message={formatDateSpan(hasNewWorkouts ? newWorkouts : workouts)}
      />
      {hasNewWorkouts && <ImportStats review={review} />}
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          iconColor={colors.textChart}
          label={fileName}
          caption={`Weights in ${review.unit}${skippedRows.length === 0 ? ' · No rows skipped' : ''}`}
        />
        {duplicateCount > 0 && (
          <ListRow
            icon={CopyCheck}
            iconColor={colors.textChart}
            label={`${formatCount(duplicateCount, 'workout')} already in your log`}
            caption="Nothing is added twice"
          />
        )}
        {skippedRows.length > 0 && (
          <ListRow
            icon={TriangleAlert}
            iconColor={colors.warmup}
            label={`${formatCount(skippedRows.length, 'row')} skipped`}
            caption="See which, and why"
            onPress={onShowSkippedRows}
          />
        )}
        {listUnknownMarkers(newWorkouts).map(({ marker, sets }) => (
          <ListRow
            key={marker}
            icon={CircleQuestionMark}
            iconColor={colors.warmup}
            label={`Check sets marked ${quoteCell(marker)}`}
            caption={`Unfamiliar mark, read as ${formatKindCounts(sets)}`}
            onPress={() => onPressMarker(marker)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
