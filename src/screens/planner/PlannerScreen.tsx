import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { selectDraftPreview } from '../../store/planner/plannerSelectors';
import { DraftPage } from './DraftPage';
import { RequestPage } from './RequestPage';

type PlannerScreenProps = StaticScreenProps<{ mode?: 'adjust' } | undefined>;

export function PlannerScreen({ route }: PlannerScreenProps): ReactElement {
  const today = useCurrentDate();
  const preview = useAppSelector(state => selectDraftPreview(state, today));
  return preview ? (
    <DraftPage preview={preview} />
  ) : (
    <RequestPage isAdjustment={route.params?.mode === 'adjust'} />
  );
}
