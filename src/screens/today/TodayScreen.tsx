import type { ReactElement } from 'react';
import { TabScreen } from '../../components/layout/TabScreen';
import { formatDate } from '../../domain/calendar/formatDate';
import { useCurrentDate } from '../../hooks/useClockValue';

export function TodayScreen(): ReactElement {
  const today = useCurrentDate();
  return (
    <TabScreen overline={formatDate(today, 'long')} title="Today">
      {null}
    </TabScreen>
  );
}
