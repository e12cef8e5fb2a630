import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { showToast } from '../../../components/states/showToast';
import type { ComebackPhase } from '../../../domain/schedule/comeback';
import type { WorkoutTarget } from '../../../domain/schedule/workoutTargets';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { saveOverrides, skipRamps } from '../../../store/schedule/scheduleThunks';

interface ComebackBannerProps {
  phase: ComebackPhase;
  targets: readonly WorkoutTarget[];
}

const TEXT_BY_PHASE: Record<ComebackPhase, { title: string; message: string }> = {
  afterBreak: { title: 'Welcome back', message: 'Two lighter sessions bring each lift back.' },
  firstSession: { title: 'Easing back in', message: 'The lifts below had two weeks or more off.' },
  secondSession: { title: 'Nearly there', message: 'One more lighter session, then full targets.' },
};

export function ComebackBanner({ phase, targets }: ComebackBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave } = useSaveAction();

  async function restoreFullTargets(): Promise<void> {
    const replacedOverrides = await dispatch(skipRamps(targets));
    showToast({
      message: 'Back to your full targets.',
      action: {
        label: 'Undo',
        onPress: () => runSave(() => dispatch(saveOverrides(replacedOverrides))),
      },
    });
  }

  return (
    <Banner
      tone="warning"
      icon={Sunrise}
      action={{ label: 'Skip ramps', onPress: () => runSave(restoreFullTargets) }}
      {...TEXT_BY_PHASE[phase]}
    />
  );
}
