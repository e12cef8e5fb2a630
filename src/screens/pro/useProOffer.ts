import { useNavigation } from '@react-navigation/native';
import { canShowPrices, type ProSource } from '../../domain/entitlement/proOffer';
import { useAppSelector } from '../../hooks/storeHooks';
import { useClockValue } from '../../hooks/useClockValue';
import { selectFreeWorkoutsUsed } from '../../store/log/logSelectors';
import { selectEntitlement, selectIsPro } from '../../store/planner/entitlementSlice';
import { describePro, MS_PER_MINUTE, type ProHeadingText } from './proTexts';
import { useBillingActions, type BillingActions } from './useBillingActions';

interface ProOffer {
  heading: ProHeadingText;
  isPro: boolean;
  canOpenPlans: boolean;
  hasFinishedWorkout: boolean;
  actions: BillingActions;
  openPlans(): void;
  goBack(): void;
}

export function useProOffer(source: ProSource): ProOffer {
  const navigation = useNavigation();
  const now = useClockValue(time => time - (time % MS_PER_MINUTE), MS_PER_MINUTE);
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = useAppSelector(selectIsPro);
  const freeWorkoutsUsed = useAppSelector(selectFreeWorkoutsUsed);
  return {
    heading: describePro(entitlement, freeWorkoutsUsed, source, now),
    isPro,
    canOpenPlans: !isPro && canShowPrices(freeWorkoutsUsed, source),
    hasFinishedWorkout: freeWorkoutsUsed > 0,
    actions: useBillingActions(),
    openPlans: () => navigation.navigate('ProPlans'),
    goBack: () => navigation.goBack(),
  };
}
