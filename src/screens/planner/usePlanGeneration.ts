import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { PlanFailure, PlanRequest } from '../../services/planner/Planner';
import { generatePlan } from '../../store/planner/generatePlan';

export interface PlanGeneration {
  isGenerating: boolean;
  /** Null again once the lifter changes the request. */
  failure: Exclude<PlanFailure, 'proRequired'> | null;
  startGeneration(): void;
  cancelGeneration(): void;
  openProviderSettings(): void;
}

export function usePlanGeneration(request: PlanRequest): PlanGeneration {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runSave, isSaving } = useSaveAction();
  const controller = useRef<AbortController | null>(null);
  const [result, setResult] = useState<{
    request: PlanRequest;
    failure: PlanGeneration['failure'];
  }>();

  useEffect(() => () => controller.current?.abort(), []);

  async function requestPlan(): Promise<void> {
    Keyboard.dismiss();
    setResult(undefined);
    controller.current = new AbortController();
    const { signal } = controller.current;
    // The thunk rejects while the keychain is locked.
    const status = await dispatch(generatePlan(request, signal)).catch(
      () => 'unavailable' as const,
    );
    if (status !== 'proRequired') {
      setResult({ request, failure: status === 'drafted' ? null : status });
    } else if (!signal.aborted) {
      navigation.navigate('Pro', { source: 'planner' });
    }
  }

  return {
    isGenerating: isSaving,
    failure: result && isEqual(result.request, request) ? result.failure : null,
    startGeneration: () => runSave(requestPlan),
    cancelGeneration: () => controller.current?.abort(),
    openProviderSettings() {
      setResult(undefined);
      navigation.navigate('AiProvider');
    },
  };
}
