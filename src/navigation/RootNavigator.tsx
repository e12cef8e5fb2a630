import {
  createStaticNavigation,
  DarkTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/storeHooks';
import { selectDeviceSettings } from '../store/device/deviceSettingsSlice';
import { colors } from '../theme';
import { MainTabs } from './MainTabs';
import { foodScreens } from './routes/foodRoutes';
import { onboardingScreens } from './routes/onboardingRoutes';
import { photoScreens } from './routes/photoRoutes';
import { plannerScreens } from './routes/plannerRoutes';
import { planScreens } from './routes/planRoutes';
import { progressScreens } from './routes/progressRoutes';
import { settingsScreens } from './routes/settingsRoutes';
import { syncScreens } from './routes/syncRoutes';
import { transferScreens } from './routes/transferRoutes';
import { workoutScreens } from './routes/workoutRoutes';
import { useAppLinks } from './useAppLinks';

function useHasCompletedOnboarding(): boolean {
  return useAppSelector(state => selectDeviceSettings(state).hasCompletedOnboarding);
}

function useIsOnboarding(): boolean {
  return !useHasCompletedOnboarding();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    onboarding: { if: useIsOnboarding, screens: onboardingScreens },
    main: { if: useHasCompletedOnboarding, screens: { Tabs: MainTabs } },
    pushed: {
      screens: {
        ...workoutScreens,
        ...planScreens,
        ...plannerScreens,
        ...progressScreens,
        ...photoScreens,
        ...foodScreens,
        ...settingsScreens,
        ...syncScreens,
        ...transferScreens,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.action, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  useAppLinks(navigationRef);
  return <Navigation ref={navigationRef} theme={NAVIGATION_THEME} />;
}
