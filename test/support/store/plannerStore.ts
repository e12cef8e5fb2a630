import { toLocalDate } from '../../../src/domain/calendar/localDate';
import { listPlannedDays } from '../../../src/domain/planner/plannedDays';
import { refreshEntitlement } from '../../../src/store/planner/billingThunks';
import { generatePlan } from '../../../src/store/planner/generatePlan';
import {
  selectDraftPreview,
  selectPlannerContext,
  selectPlanRequest,
  selectTrainingState,
} from '../../../src/store/planner/plannerSelectors';
import { recentSessionsApi } from '../../../src/store/planner/recentSessionsApi';
import { createTestStore } from '../createTestStore';

/** Launches a store as `createTestStore` does, with `subscription` verified and the planner's actions. */
export async function createPlannerStore({ scenario = 'two-workouts', subscription = null } = {}) {
  const app = await createTestStore({ scenario });
  const { store, services } = app;
  const network = services.plannerNetwork;
  const getToday = () => toLocalDate(services.clock.now());
  services.storeClient.subscription = subscription;
  await store.dispatch(refreshEntitlement());
  network.requests.length = 0;

  async function buildRequest({ isAdjustment = false } = {}) {
    const sessions = await store
      .dispatch(recentSessionsApi.endpoints.getPlannerSessions.initiate())
      .unwrap();
    const context = selectPlannerContext(store.getState(), getToday(), sessions, isAdjustment);
    return selectPlanRequest(store.getState(), context);
  }

  return {
    ...app,
    network,
    buildRequest,
    generatePlan: async ({ signal = new AbortController().signal, ...options } = {}) =>
      store.dispatch(generatePlan(await buildRequest(options), signal)),
    getPreview: () => selectDraftPreview(store.getState(), getToday()),
    listDays() {
      const { context, activeProgram, today } = selectTrainingState(store.getState(), getToday());
      return listPlannedDays(context, activeProgram, today);
    },
  };
}
