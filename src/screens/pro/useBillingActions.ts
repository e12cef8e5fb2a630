import { useState } from 'react';
import type { ButtonAction } from '../../components/buttons/Button';
import type { ProPlan } from '../../domain/entitlement/proOffer';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../hooks/useServices';
import {
  purchasePro,
  refreshEntitlement,
  restorePro,
  type BillingOutcome,
  type BillingThunk,
} from '../../store/planner/billingThunks';

type Operation = 'purchase' | 'restore' | 'verify';

export interface BillingActions {
  /** Of the latest operation; null while one runs. */
  outcome: BillingOutcome | null;
  isPurchasing: boolean;
  startPurchase(plan: ProPlan): void;
  restoreAction: ButtonAction;
  verifyAction: ButtonAction;
  manageAction: ButtonAction;
  termsAction: ButtonAction;
}

export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const { billing, systemLinks } = useServices();
  const { runSave, isSaving } = useSaveAction();
  const [operation, setOperation] = useState<Operation>();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const runningOperation = isSaving ? operation : undefined;

  function runOperation(name: Operation, thunk: BillingThunk): Promise<boolean> {
    return runSave(async () => {
      setOperation(name);
      setOutcome(null);
      setOutcome(await dispatch(thunk));
    });
  }

  function createAction(label: string, name: Operation, thunk: BillingThunk): ButtonAction {
    return { label, isBusy: runningOperation === name, onPress: () => runOperation(name, thunk) };
  }

  function createLinkAction(label: string, url: string): ButtonAction {
    return { label, onPress: () => runSave(() => systemLinks.openUrl(url)) };
  }

  return {
    outcome,
    isPurchasing: runningOperation === 'purchase',
    startPurchase: plan => runOperation('purchase', purchasePro(plan)),
    restoreAction: createAction('Restore', 'restore', restorePro()),
    verifyAction: createAction('Retry', 'verify', refreshEntitlement()),
    manageAction: createLinkAction('Manage subscription', billing.store.managementUrl),
    termsAction: createLinkAction('Terms', billing.store.termsUrl),
  };
}
