import type { ReactElement } from 'react';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsVaultUnlocked } from '../../store/photos/vaultSlice';
import { VaultIntroduction } from './components/VaultIntroduction';
import { PhotoGrid } from './grid/PhotoGrid';
import { UnlockCard } from './lock/UnlockCard';
import { useLockOnExit } from './lock/useLockOnExit';

export function PhotosScreen(): ReactElement {
  const isUnlocked = useAppSelector(selectIsVaultUnlocked);
  useLockOnExit();
  if (isUnlocked) {
    return <PhotoGrid />;
  }
  return (
    <TabScreen overline="Private vault" title="Photos">
      <VaultIntroduction>
        <UnlockCard />
      </VaultIntroduction>
    </TabScreen>
  );
}
