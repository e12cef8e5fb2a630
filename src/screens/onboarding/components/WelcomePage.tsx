import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconTile } from '../../../components/graphics/IconTile';
import { Logo } from '../../../components/graphics/Logo';
import { RingBackdrop } from '../../../components/graphics/RingBackdrop';
import { Screen } from '../../../components/layout/Screen';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { READY_STEP, WELCOME_STEP } from '../../../domain/onboarding/onboardingDraft';
import { listWorkoutDates } from '../../../domain/statistics/trainingSummary';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { selectHasExistingSetup } from '../../../store/onboarding/onboardingSelectors';
import { sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { RestoreBanner } from '../../sync/restore/RestoreBanner';

interface WelcomePageProps {
  onContinue: (step: number) => void;
}

const BENEFITS = [
  {
    icon: TrendingUp,
    label: 'Targets that explain themselves',
    caption: 'Every weight and rep comes with the reason behind it.',
  },
  {
    icon: Lock,
    label: 'Photos that stay private',
    caption: 'Encrypted on this phone and never sent to our servers.',
  },
  {
    icon: UserRoundX,
    label: 'No account',
    caption: 'No sign-in and no ads. Your log works offline and belongs to you.',
  },
];

export function WelcomePage({ onContinue }: WelcomePageProps): ReactElement {
  const navigation = useNavigation();
  const hasExistingSetup = useAppSelector(selectHasExistingSetup);
  const workoutCount = listWorkoutDates(useAppSelector(selectTrainingSummary)).length;
  const footer = (
    <>
      <AppText variant="caption" align="center">
        {[
          hasExistingSetup ? 'Your plan is here' : 'Six questions',
          workoutCount > 0
            ? `${formatCount(workoutCount, 'workout')} in your log`
            : 'about a minute',
        ].join(' · ')}
      </AppText>
      <Button
        label="Get started"
        onPress={() => onContinue(hasExistingSetup ? READY_STEP : WELCOME_STEP + 1)}
      />
      <Button
        variant="tertiary"
        isCompact
        label="Import my history"
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <RestoreBanner />
      <View style={styles.brand}>
        <RingBackdrop innerRadius={sizes.logoLarge - spacing.xl}>
          <Logo size={sizes.logoLarge} />
        </RingBackdrop>
        <Overline text="Ironsage" />
        <AppText variant="tabTitle" align="center">
          {'Know what to lift.\nKnow why.'}
        </AppText>
      </View>
      <ListGroup>
        {BENEFITS.map(({ icon, ...text }) => (
          <ListRow
            key={text.label}
            accessible
            leading={<IconTile icon={icon} size="medium" />}
            style={styles.benefit}
            {...text}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  benefit: { paddingVertical: spacing.rowPadding },
});
