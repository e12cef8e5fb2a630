import { useCallback, type ReactElement } from 'react';
import { AppRegistry, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { name as appName } from './app.json';
import { StepHapticContext } from './src/components/forms/StepHapticContext';
import { ErrorBoundary } from './src/components/states/ErrorBoundary';
import { ToastHost } from './src/components/states/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StorageGate } from './src/screens/recovery/StorageGate';
import type { Services } from './src/services/Services';
import type { AppStore } from './src/store/createStore';
import { colors } from './src/theme';

interface AppProps {
  store: AppStore;
  services: Services;
  /** Without it, nothing renders until the first native layout. */
  initialMetrics: Metrics | null;
}

export function App({ store, services, initialMetrics }: AppProps): ReactElement {
  const playStepHaptic = useCallback(() => services.haptics.play('light'), [services]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <Provider store={store}>
          <ServicesContext value={services}>
            <StepHapticContext value={playStepHaptic}>
              <ErrorBoundary>
                <StorageGate>
                  <RootNavigator />
                </StorageGate>
              </ErrorBoundary>
            </StepHapticContext>
          </ServicesContext>
        </Provider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function registerApp(store: AppStore, services: Services): void {
  AppRegistry.registerComponent(appName, () => () => (
    <App store={store} services={services} initialMetrics={initialWindowMetrics} />
  ));
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
