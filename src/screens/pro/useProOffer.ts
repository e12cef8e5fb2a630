import { useNavigation } from '@react-navigation/native';
import { canShowPrices, type ProSource } from '../../domain/entitlement/proOffer';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { selectFreeWorkoutsUsed } from '../../store/log/logSelectors';
import { selectEntitlement, selectIsPro } from '../../store/planner/entitlementSlice';
import { describePro, type ProHeadingText } from './proTexts';
import { useBillingActions, type BillingActions } from './useBillingActions';

interface ProOffer {
  heading: ProHeadingText;
  isPro: boolean;
  canOpenPlans: boolean;
  actions: BillingActions;
  openPlans(): void;
  goBack(): void;
}

export function useProOffer(source: ProSource): ProOffer {
  const navigation = useNavigation();
  const { clock } = useServices();
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = useAppSelector(selectIsPro);
  const freeWorkoutsUsed = useAppSelector(selectFreeWorkoutsUsed);
  return {
    heading: describePro(entitlement, freeWorkoutsUsed, source, clock.now()),
    isPro,
    canOpenPlans: !isPro && canShowPrices(freeWorkoutsUsed, source),
    actions: useBillingActions(),
    openPlans: () => navigation.navigate('ProPlans'),
    goBack: () => navigation.goBack(),
  };
}
