import { delay } from 'es-toolkit';
import type { PlanOutcome } from './Planner';

const PLAN_TIMEOUT_MS = 30_000;

/** Runs `requestPlan` until it settles, the timeout passes or `cancelSignal` aborts, then aborts its signal. */
export async function waitForPlan(
  requestPlan: (signal: AbortSignal) => Promise<PlanOutcome>,
  cancelSignal: AbortSignal,
): Promise<PlanOutcome> {
  if (cancelSignal.aborted) {
    return { status: 'cancelled' };
  }
  const controller = new AbortController();
  const { signal } = controller;
  cancelSignal.addEventListener('abort', () => controller.abort());
  const interruption = delay(PLAN_TIMEOUT_MS, { signal }).then(
    (): PlanOutcome => ({ status: 'timeout' }),
    (): PlanOutcome => ({ status: 'cancelled' }),
  );
  try {
    return await Promise.race([interruption, requestPlan(signal)]);
  } finally {
    controller.abort();
  }
}
