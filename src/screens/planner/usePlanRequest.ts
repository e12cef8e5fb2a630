import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Session } from '../../domain/session/session';
import { getRequestTextError } from '../../domain/planner/requestText';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import type { PlanRequest } from '../../services/planner/Planner';
import { selectActiveProgram } from '../../store/log/logSelectors';
import { selectPlannerContext, selectPlanRequest } from '../../store/planner/plannerSelectors';
import { useGetPlannerSessionsQuery } from '../../store/planner/recentSessionsApi';
import { usePlanGeneration, type PlanGeneration } from './usePlanGeneration';

const NO_SESSIONS: Session[] = [];

interface PlanRequestModel extends PlanGeneration {
  request: PlanRequest;
  textError: string | null;
  isLoading: boolean;
  hasUnreadableSessions: boolean;
  hasActiveProgram: boolean;
  toggleMode(): void;
  goBack(): void;
}

export function usePlanRequest(isAdjustment: boolean): PlanRequestModel {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { data: sessions = NO_SESSIONS, isFetching, isError } = useGetPlannerSessionsQuery();
  const context = useAppSelector(state =>
    selectPlannerContext(state, today, sessions, isAdjustment),
  );
  const request = useAppSelector(state => selectPlanRequest(state, context));
  return {
    ...usePlanGeneration(request),
    request,
    textError: getRequestTextError(request.body.requestText),
    isLoading: isFetching,
    hasUnreadableSessions: isError,
    hasActiveProgram: useAppSelector(selectActiveProgram) !== undefined,
    toggleMode: () =>
      navigation.dispatch(CommonActions.setParams({ mode: isAdjustment ? undefined : 'adjust' })),
    goBack: () => navigation.goBack(),
  };
}
