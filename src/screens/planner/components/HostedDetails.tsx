import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { FREE_WORKOUT_LIMIT } from '../../../domain/entitlement/freeWorkouts';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectFreeWorkoutsUsed } from '../../../store/log/logSelectors';
import { selectIsPro } from '../../../store/planner/entitlementSlice';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { ProRow } from '../../pro/components/ProRow';

/** Pro is not mentioned to a lifter without it before the third workout. */
export function HostedDetails(): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const remainingWorkoutCount = FREE_WORKOUT_LIMIT - useAppSelector(selectFreeWorkoutsUsed);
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
          caption="A failed request doesn’t use up one of your drafts."
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ListRow
          icon={Send}
          iconColor={colors.textChart}
          label="Sent when you ask"
          caption="Our server passes your request and the training you preview to its AI provider, and stores neither."
        />
        <ListRow
          icon={Clock}
          iconColor={colors.textChart}
          label="Kept for 24 hours"
          caption="The draft, and a scrambled form of your IP address."
        />
        <ListRow
          icon={Archive}
          iconColor={colors.textChart}
          label="Kept longer"
          caption={`A random install ID, ${isFreePeriod ? '' : 'any Pro purchase, '}the time of each draft and your workout count, up to 3.`}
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
