import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import { listDayEntries } from '../../../domain/program/dayEntries';
import type { ProgramRecords } from '../../../domain/program/programOutline';
import { getProgramWeek } from '../../../domain/program/programWeek';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectMovementLibrary, selectTrainingSummary } from '../../../store/log/logSelectors';
import { colors, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { ProgramMenu, type ProgramMenuProps } from './ProgramMenu';
import { WeekProgress } from './WeekProgress';

interface ProgramCardProps extends Omit<ProgramMenuProps, 'program'> {
  records: ProgramRecords;
}

export function ProgramCard({
  records: { program, exercises },
  ...menuProps
}: ProgramCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const library = useAppSelector(selectMovementLibrary);
  const { recentSessions } = useAppSelector(selectTrainingSummary);
  const week = getProgramWeek(program, recentSessions, useCurrentDate());
  const entries = program.days.flatMap(day => listDayEntries(day.exerciseIds, exercises, library));
  const setCount = sumBy(entries, ({ exercise }) => exercise.setCount);

  return (
    <Card variant={program.active ? 'hero' : 'raised'} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {program.active ? (
            <Overline hasDot text={`Active · Week ${week.weekNumber}`} />
          ) : (
            <Overline text="Not active" color={colors.textSecondary} />
          )}
          <AppText variant="heroTitle" numberOfLines={3}>
            {program.name}
          </AppText>
        </View>
        <ProgramMenu program={program} {...menuProps} />
      </View>
      <View style={[styles.figures, isNarrow && styles.narrowFigures]}>
        <Figure value={formatCount(program.days.length, 'day')} />
        <Figure value={formatCount(entries.length, 'exercise')} />
        <Figure value={formatCount(setCount, 'set')} unit="a week" />
      </View>
      {program.active && week.completions.length > 0 && <WeekProgress week={week} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1, gap: spacing.xxs, marginRight: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  narrowFigures: { columnGap: spacing.md },
});
