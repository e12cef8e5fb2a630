import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Overline } from '../../../components/text/Overline';
import type { SessionDigest } from '../../../domain/statistics/sessionDigest';
import { formatVolume } from '../../../domain/weight/formatWeight';
import { getElapsedSec } from '../../../domain/workout/timers';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { formatDuration } from '../../../utils/formatDuration';
import { formatCount } from '../../../utils/formatNumber';
import { WorkoutHero } from './WorkoutHero';

interface DoneHeroProps {
  session: SessionDigest;
}

export function DoneHero({ session }: DoneHeroProps): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const { id, name, startedAt, endedAt, setCount, volume } = session;
  const duration = endedAt && formatDuration(getElapsedSec(startedAt, endedAt));
  return (
    <WorkoutHero
      overline={<Overline text="Done today" icon={CircleCheck} />}
      title={name}
      caption={compact([formatCount(setCount, 'set'), duration]).join(' · ')}
      highlight={volume > 0 ? `${formatVolume(volume, units)} lifted` : undefined}
      movementIds={Object.keys(session.setCountByMovement)}
      action={
        <Button
          variant="secondary"
          label="View workout"
          onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
        />
      }
    />
  );
}
