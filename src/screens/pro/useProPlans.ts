import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../components/states/showToast';
import type { PlanPrice, ProPlan } from '../../domain/entitlement/proOffer';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { selectIsPro } from '../../store/planner/entitlementSlice';
import { useBillingActions, type BillingActions } from './useBillingActions';

/** Closes the price page and the Pro page under it. */
const CLOSE_ACTION = StackActions.pop(2);

export interface ProPlans {
  /** Null while loading, and empty when the store cannot be reached. */
  prices: PlanPrice[] | null;
  selectedPrice: PlanPrice | undefined;
  storeName: string;
  actions: BillingActions;
  selectPlan(plan: ProPlan): void;
  reloadPrices(): void;
  goBack(): void;
  closeScreen(): void;
}

export function useProPlans(): ProPlans {
  const navigation = useNavigation();
  const { billing } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const [prices, setPrices] = useState<PlanPrice[] | null>(null);
  const [selectedPlan, selectPlan] = useState<ProPlan>('yearly');

  useEffect(() => {
    if (prices === null) {
      void billing.getPrices().then(setPrices);
    }
  }, [billing, prices]);

  // Pro can also start without a tap, when a pending purchase is approved.
  useEffect(() => {
    if (isPro) {
      showToast({ tone: 'success', message: 'Pro is on. The hosted planner is ready.' });
      navigation.dispatch(CLOSE_ACTION);
    }
  }, [isPro, navigation]);

  return {
    prices,
    selectedPrice: prices?.find(({ plan }) => plan === selectedPlan) ?? prices?.[0],
    storeName: billing.store.name,
    actions: useBillingActions(),
    selectPlan,
    reloadPrices: () => setPrices(null),
    goBack: () => navigation.goBack(),
    closeScreen: () => navigation.dispatch(CLOSE_ACTION),
  };
}
