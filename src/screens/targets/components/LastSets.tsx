import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { formatDate } from '../../../domain/calendar/formatDate';
import { formatSet } from '../../../domain/session/formatSet';
import type { ExerciseResult } from '../../../domain/statistics/trainingSummary';
import type { WeightUnit } from '../../../domain/weight/weight';
import { spacing } from '../../../theme';

interface LastSetsProps {
  result: ExerciseResult;
  unit: WeightUnit;
}

/** Shows the planned sets of `result`, which are the only ones that move a target. */
export function LastSets({ result, unit }: LastSetsProps): ReactElement | null {
  const sets = result.exercise.sets.filter(set => set.kind === 'working');
  if (sets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Last sets" caption={formatDate(result.date, 'long')} />
      <View style={styles.sets}>
        {sets.map((set, index) => (
          <Card key={set.id} accessible variant="well" style={styles.set}>
            <Figure variant="bodyStrong" value={formatSet(set, result.exercise.loadType, unit)} />
            <AppText variant="footnote">
              {compact([`Set ${index + 1}`, set.rpe && `RPE ${set.rpe}`]).join(' · ')}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  set: { flexGrow: 1, gap: spacing.xxs, padding: spacing.cardGap },
});
