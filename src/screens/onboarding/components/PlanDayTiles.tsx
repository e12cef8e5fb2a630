import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import type { ProgramDay } from '../../../domain/program/program';
import { borderWidths, colors, getTint, radii, spacing } from '../../../theme';

interface PlanDayTilesProps {
  days: readonly ProgramDay[];
  highlightedDayId: string;
}

export function PlanDayTiles({ days, highlightedDayId }: PlanDayTilesProps): ReactElement {
  return (
    <View style={styles.tiles}>
      {days.map(({ id, name, weekday }) => {
        const isHighlighted = id === highlightedDayId;
        return (
          <View key={id} accessible style={[styles.tile, isHighlighted && styles.highlighted]}>
            <AppText variant="overline" color={isHighlighted ? colors.action : colors.textData}>
              {formatWeekday(weekday, 'shortWeekday')}
            </AppText>
            <AppText variant="captionStrong" numberOfLines={1}>
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  highlighted: getTint(colors.action),
});
