import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BodyMap } from '../../../components/graphics/BodyMap';
import { IconTile } from '../../../components/graphics/IconTile';
import { Divider } from '../../../components/layout/Divider';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { formatDate } from '../../../domain/calendar/formatDate';
import { formatEquipmentSet } from '../../../domain/movement/movementLabels';
import type { Answers } from '../../../domain/onboarding/onboardingDraft';
import type { PlanOverview } from '../../../domain/onboarding/planOverview';
import { GOAL_LABELS } from '../../../domain/program/trainingLabels';
import { colors, iconSizes, sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { GOAL_DETAILS } from '../questions/GoalQuestion';
import { PlanDayTiles } from './PlanDayTiles';

interface PlanHeroProps {
  plan: PlanOverview;
  answers: Answers;
  isStarterPlan: boolean;
}

export function PlanHero({ plan, answers, isStarterPlan }: PlanHeroProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { day, date } = plan.nextWorkout;
  const facts = [
    { Icon: GOAL_DETAILS[answers.goal].icon, text: GOAL_LABELS[answers.goal] },
    { Icon: CalendarDays, text: `${formatCount(plan.days.length, 'day')} a week` },
    { Icon: Clock, text: `About ${plan.averageMinutes} min` },
    { Icon: Dumbbell, text: `${formatEquipmentSet(answers.equipment)} · ${answers.units}` },
  ];
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Overline text={isStarterPlan ? 'Starter plan' : 'Your plan'} />
          <AppText variant="heroTitle">{plan.name}</AppText>
          {facts.map(({ Icon, text }) => (
            <View key={text} style={styles.fact}>
              <Icon size={iconSizes.inline} color={colors.action} />
              <AppText variant="caption" color={colors.textData} style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        <BodyMap size={sizes.bodyMapSmall} {...plan.muscles} />
      </View>
      <PlanDayTiles days={plan.days} highlightedDayId={day.id} />
      <Divider />
      <View accessible style={styles.row}>
        {!isNarrow && <IconTile icon={CalendarCheck} size="medium" />}
        <View style={styles.text}>
          <Overline text={`${isStarterPlan ? 'Workout one' : 'Next workout'} · ${day.name}`} />
          <AppText variant="title">{formatDate(date, 'long')}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.rowPadding },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
