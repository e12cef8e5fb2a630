import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { READY_STEP, type Answers } from '../../../domain/onboarding/onboardingDraft';
import { colors, spacing } from '../../../theme';
import { MorningBriefRows } from '../../settings/components/MorningBriefRows';
import { useReadyPage } from '../useReadyPage';
import { PlanHero } from './PlanHero';
import { StepPage } from './StepPage';

interface ReadyPageProps {
  answers: Answers;
  onBack: () => void;
}

export function ReadyPage({ answers, onBack }: ReadyPageProps): ReactElement {
  const { isStarterPlan, plan, caption, reminderCaption, isSaving, finishSetup } =
    useReadyPage(answers);
  const footer = (
    <View style={styles.buttons}>
      {plan && (
        <Button
          variant="secondary"
          label="Start now"
          onPress={() => finishSetup({ destination: 'workout' })}
          style={styles.button}
        />
      )}
      <Button label="Go to Today" isBusy={isSaving} onPress={finishSetup} style={styles.button} />
    </View>
  );
  return (
    <StepPage
      step={READY_STEP}
      overline="All set"
      title="Your plan is ready"
      caption={caption}
      footer={footer}
      onBack={onBack}
    >
      {plan && <PlanHero plan={plan} answers={answers} isStarterPlan={isStarterPlan} />}
      <ListGroup>
        <MorningBriefRows label="Morning reminder" caption={reminderCaption} />
        <ListRow
          icon={SlidersHorizontal}
          iconColor={colors.textChart}
          label="Adjust the plan"
          caption="Swap exercises or move days"
          onPress={() => finishSetup({ destination: 'plan' })}
        />
        {isStarterPlan && (
          <ListRow
            icon={SkipForward}
            iconColor={colors.textChart}
            label="Skip the starter plan"
            caption="Build your own instead"
            onPress={() => finishSetup({ isPlanSkipped: true })}
          />
        )}
      </ListGroup>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
