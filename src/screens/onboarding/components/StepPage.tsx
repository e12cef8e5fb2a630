import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedProgress } from '../../../components/charts/SegmentedProgress';
import { DoubleTapGuard } from '../../../components/layout/DoubleTapGuard';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { useAnnouncement } from '../../../components/text/useAnnouncement';
import { QUESTION_IDS, READY_STEP } from '../../../domain/onboarding/onboardingDraft';
import { colors, spacing } from '../../../theme';
import { RestoreBanner } from '../../sync/restore/RestoreBanner';

interface StepPageProps {
  step: number;
  overline: string;
  title: string;
  caption: string;
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function StepPage({
  step,
  overline,
  title,
  caption,
  footer,
  onBack,
  children,
}: StepPageProps): ReactElement {
  useAnnouncement(title);
  const header = (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon={ArrowLeft}
        color={colors.textPrimary}
        label="Back"
        onPress={onBack}
      />
      <SegmentedProgress
        label="Setup progress"
        segments={QUESTION_IDS.map((_, index) => Number(index < step))}
        style={styles.progress}
      />
      <AppText variant="footnoteStrong">
        {step === READY_STEP ? 'Done' : `${step} of ${QUESTION_IDS.length}`}
      </AppText>
    </View>
  );
  return (
    <>
      <Screen hasGlow header={header} footer={footer}>
        <RestoreBanner />
        <View style={styles.heading}>
          <Overline text={overline} />
          <AppText variant="tabTitle">{title}</AppText>
          <AppText color={colors.textSecondary}>{caption}</AppText>
        </View>
        {children}
      </Screen>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.iconGap,
    paddingRight: spacing.gutter,
  },
  progress: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.xl },
  heading: { gap: spacing.iconGap, paddingVertical: spacing.cardGap },
});
