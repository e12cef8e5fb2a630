import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Session } from '../../domain/session/session';
import { listRecordResults, type RecordResult } from '../../domain/statistics/recordResults';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLeaveSummary } from '../../hooks/useLeaveSummary';
import { selectMovementLibrary } from '../../store/log/logSelectors';
import { useGetSessionQuery } from '../../store/log/sessionApi';
import { useGetImprovementsQuery } from '../../store/progress/historyApi';

interface SummaryScreenModel {
  isLoading: boolean;
  /** Null when the session is deleted, or it or its records cannot be read. */
  session: Session | null;
  records: RecordResult[];
  retryRead(): void;
  closeSummary(): void;
}

/** Returns the handler of Done, and routes Android's back button through it. */
function useCloseSummary(): () => void {
  const navigation = useNavigation();
  const leaveSummary = useLeaveSummary();
  const isClosing = useRef(false);

  function closeSummary(): void {
    if (!isClosing.current) {
      isClosing.current = true;
      leaveSummary();
    }
  }

  const handleBack = useEffectEvent(closeSummary);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK' && !isClosing.current) {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation],
  );
  return closeSummary;
}

export function useSummaryScreen(sessionId: string): SummaryScreenModel {
  const library = useAppSelector(selectMovementLibrary);
  const { data: session = null, isLoading, refetch } = useGetSessionQuery(sessionId);
  const improvements = useGetImprovementsQuery(
    session ? { startDate: session.date, endDate: session.date } : skipToken,
  );
  const sessionImprovements = improvements.data?.filter(({ entry }) => entry.id === sessionId);
  return {
    isLoading: isLoading || improvements.isLoading,
    session: improvements.isError ? null : session,
    records: listRecordResults(sessionImprovements ?? [], library),
    retryRead: improvements.isError ? improvements.refetch : refetch,
    closeSummary: useCloseSummary(),
  };
}
