import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { FREE_WORKOUT_LIMIT } from '../../../domain/entitlement/freeWorkouts';
import { formatEventTime } from '../../../domain/sync/syncStatus';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectFreeWorkoutsUsed } from '../../../store/log/logSelectors';
import { selectIsPro } from '../../../store/planner/entitlementSlice';
import { selectLastPlanTransmission } from '../../../store/planner/plannerSlice';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { ProRow } from '../../pro/components/ProRow';

/** Pro is not mentioned to a lifter without it before the third workout. */
export function HostedDetails(): ReactElement {
  const today = useCurrentDate();
  const isPro = useAppSelector(selectIsPro);
  const remainingWorkoutCount = FREE_WORKOUT_LIMIT - useAppSelector(selectFreeWorkoutsUsed);
  const transmission = useAppSelector(selectLastPlanTransmission);
  const isFreePeriod = !isPro && remainingWorkoutCount > 0;
  return (
    <>
      <ListGroup variant="hero">
        {isFreePeriod ? (
          <ListRow
            icon={Sparkles}
            label="Ready to plan"
            caption={`No key or account needed.\nFree for ${formatCount(remainingWorkoutCount, 'more workout')}.`}
          />
        ) : (
          <ProRow />
        )}
        <ListRow
          icon={Gauge}
          label={isFreePeriod ? 'Drafts are limited' : 'Daily and 30-day limits'}
          caption="Failed requests and drafts from your own key don’t count."
        />
      </ListGroup>
      <ListGroup
        title="Your data"
        caption={
          transmission
            ? `Last request ${formatEventTime(transmission.sentAt, today)}`
            : 'Nothing sent yet'
        }
      >
        <ListRow
          icon={Send}
          iconColor={colors.textChart}
          label="Sent when you ask"
          caption="Our server passes your request and the training you preview to its AI provider."
        />
        <ListRow
          icon={Clock}
          iconColor={colors.textChart}
          label="Kept on our server"
          caption="The draft for 24 hours, and usage counts under a random install ID. Your request isn’t stored."
        />
        <ListRow
          icon={EyeOff}
          iconColor={colors.textChart}
          label="Never sent"
          caption="Photos, food, health data, body weight and workout notes."
        />
      </ListGroup>
    </>
  );
}
