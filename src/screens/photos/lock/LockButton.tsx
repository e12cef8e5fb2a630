import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { lockVault } from '../../../store/photos/vaultThunks';

export function LockButton(): ReactElement {
  const dispatch = useAppDispatch();
  return <IconButton icon={Lock} label="Lock photos" onPress={() => dispatch(lockVault())} />;
}
