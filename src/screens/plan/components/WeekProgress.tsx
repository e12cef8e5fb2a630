import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { ProgramWeek } from '../../../domain/program/programWeek';
import { borderWidths, colors, radii, sizes, spacing } from '../../../theme';

interface WeekProgressProps {
  week: ProgramWeek;
}

export function WeekProgress({
  week: { completions, todayIndex },
}: WeekProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      {completions.map((isCompleted, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index === todayIndex && styles.today,
            isCompleted && styles.completed,
          ]}
        />
      ))}
      <AppText variant="footnoteStrong" color={colors.textData} style={styles.label}>
        {todayIndex === -1
          ? `${completions.filter(Boolean).length} of ${completions.length} this week`
          : `Today is day ${todayIndex + 1} of ${completions.length}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: {
    flex: 1,
    height: sizes.progressBar,
    borderRadius: radii.pill,
    backgroundColor: colors.fillStrong,
  },
  today: { borderWidth: borderWidths.thin, borderColor: colors.action },
  completed: { backgroundColor: colors.action },
  label: { flexShrink: 1, marginLeft: spacing.sm },
});
