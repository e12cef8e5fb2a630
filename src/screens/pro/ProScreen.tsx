import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import type { ProSource } from '../../domain/entitlement/proOffer';
import { colors } from '../../theme';
import { BillingNotice } from './components/BillingNotice';
import { FreeFeatures } from './components/FreeFeatures';
import { IntroHeader } from './components/IntroHeader';
import { ProBenefits } from './components/ProBenefits';
import { ProHeading } from './components/ProHeading';
import { useProOffer } from './useProOffer';

/** Explains Pro. It never shows a price. */
export function ProScreen({ route }: StaticScreenProps<{ source: ProSource }>): ReactElement {
  const { heading, isPro, canOpenPlans, hasFinishedWorkout, actions, openPlans, goBack } =
    useProOffer(route.params.source);
  const isIntro = route.params.source === 'summary';
  const secondaryAction = isIntro
    ? { label: 'Not now', onPress: goBack }
    : { ...actions.restoreAction, label: 'Restore purchases' };
  const footer = (
    <>
      <BillingNotice actions={actions} />
      {isPro && <Button variant="secondary" {...actions.manageAction} />}
      {canOpenPlans && <Button label="See plans" onPress={openPlans} />}
      {!isPro && !canOpenPlans && (
        <AppText variant="footnote" align="center">
          {hasFinishedWorkout
            ? 'To subscribe, open Ironsage Pro in Settings.'
            : 'You can subscribe after your first workout.'}
        </AppText>
      )}
      <Button isCompact variant="tertiary" color={colors.textData} {...secondaryAction} />
    </>
  );
  const content = (
    <>
      <ProHeading {...heading} />
      <ProBenefits variant="hero" />
      <FreeFeatures />
    </>
  );
  return isIntro ? (
    <>
      <Screen hasGlow header={<IntroHeader onClose={goBack} />} footer={footer}>
        {content}
      </Screen>
      <DoubleTapGuard />
    </>
  ) : (
    <PushedScreen hasGlow title="Ironsage Pro" onBack={goBack} footer={footer}>
      {content}
    </PushedScreen>
  );
}
