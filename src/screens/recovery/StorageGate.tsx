import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsLaunched, selectReadFailure } from '../../store/persistence/storageSlice';
import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { RecoverySheet } from './RecoverySheet';
import { useUnsavedSettingsToast } from './useUnsavedSettingsToast';

interface StorageGateProps {
  children: ReactNode;
}

/** Renders `children` once the stored data has loaded, and reports storage failures. */
export function StorageGate({ children }: StorageGateProps): ReactElement {
  const isLaunched = useAppSelector(selectIsLaunched);
  const failure = useAppSelector(selectReadFailure);
  useUnsavedSettingsToast();

  if (!isLaunched) {
    return failure ? <RecoveryScreen failure={failure} /> : <LaunchScreen />;
  }
  return (
    <>
      {children}
      {failure && <RecoverySheet failure={failure} />}
    </>
  );
}
