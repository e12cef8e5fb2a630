import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectIsVaultUnlocked } from '../../../store/photos/vaultSlice';
import { UnlockCard } from './UnlockCard';
import { useLockOnExit } from './useLockOnExit';

interface VaultGateProps {
  children: ReactElement;
}

/** Mounts a pushed screen only while the vault is unlocked. */
export function VaultGate({ children }: VaultGateProps): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsVaultUnlocked);
  useLockOnExit();
  if (isUnlocked) {
    return children;
  }
  return (
    <PushedScreen title="Photos" onBack={navigation.goBack}>
      <UnlockCard />
    </PushedScreen>
  );
}
