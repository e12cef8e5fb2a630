import { sumBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import type { DraftPreview } from '../../../domain/planner/draftPreview';
import { colors, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface DraftHeroProps {
  preview: DraftPreview;
}

function getOverline({ isAdjustment, days }: DraftPreview): string {
  if (!isAdjustment) {
    return 'New plan';
  }
  return days.every(({ kind }) => kind === 'unchanged')
    ? 'No changes suggested'
    : 'Changes to your plan';
}

export function DraftHero({ preview }: DraftHeroProps): ReactElement {
  const days = preview.days.filter(({ kind }) => kind !== 'removed');
  const exercises = days.flatMap(({ day }) => day.exercises);
  const setCount = sumBy(exercises, ({ exercise }) => exercise.setCount);
  return (
    <Card variant="hero" style={styles.card}>
      <Overline text={getOverline(preview)} icon={Sparkles} />
      <AppText variant="heroTitle">{preview.name}</AppText>
      <View style={styles.figures}>
        <Figure variant="setValue" value={formatCount(days.length, 'day')} />
        <Figure variant="setValue" value={formatCount(exercises.length, 'exercise')} />
        <Figure variant="setValue" value={formatCount(setCount, 'set')} unit="a week" />
      </View>
      <AppText color={colors.textData}>{preview.rationale}</AppText>
      {preview.replacesProgram && (
        <>
          <Divider />
          <AppText variant="footnote">
            Your working weights carry over, and your current plan stays under Other programs.
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
