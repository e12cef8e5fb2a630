import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { showToast } from '../../../components/states/showToast';
import { ProgressStep } from './ProgressStep';

interface RestoredStepProps {
  restoredCount: number;
}

/** Opens the tabs. After onboarding they join the navigator only once the restore has ended it. */
export function RestoredStep({ restoredCount }: RestoredStepProps): ReactElement {
  const navigation = useNavigation();
  const hasTabsRoute = useNavigationState(state => state.routeNames.includes('Tabs'));

  useEffect(() => {
    if (hasTabsRoute) {
      const message =
        restoredCount > 0 ? 'Backup restored' : 'Your log already has everything in this backup';
      showToast({ message, tone: 'success' });
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
  }, [hasTabsRoute, navigation, restoredCount]);

  return <ProgressStep phase="saving" fraction={1} />;
}
