import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { SIDE_LABELS, type ComparisonSide } from '../../../domain/photos/comparison';
import { formatTileDate } from '../../../domain/photos/photoLabels';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { borderWidths, colors, maxFontScales, photoSizes, radii, spacing } from '../../../theme';
import { Thumbnail } from '../components/Thumbnail';

interface FilmstripTileProps {
  set: PhotoSetReference;
  pose: Pose;
  today: LocalDate;
  /** Set when the tile is one of the compared pair. */
  side?: ComparisonSide;
  onPress: () => void;
}

export function FilmstripTile({
  set,
  pose,
  today,
  side,
  onPress,
}: FilmstripTileProps): ReactElement {
  return (
    <AppPressable
      aria-label={`${side ? SIDE_LABELS[side] : 'Compare'} ${formatDate(set.date, 'withYear')}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.photo, side && styles.selected]}>
        <Thumbnail set={set} pose={pose} isTorsoCrop />
        {side && (
          <AppText
            variant="micro"
            align="center"
            color={colors.textOnAction}
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.side}
          >
            {SIDE_LABELS[side]}
          </AppText>
        )}
      </View>
      <AppText
        variant="footnoteStrong"
        align="center"
        color={side ? colors.textPrimary : colors.textSecondary}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {formatTileDate(set.date, today)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  photo: {
    width: photoSizes.filmstripTileWidth,
    height: photoSizes.filmstripTileHeight,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.cardRaised,
  },
  selected: { borderWidth: borderWidths.thick, borderColor: colors.action },
  side: { paddingVertical: spacing.xxs, backgroundColor: colors.action },
});
