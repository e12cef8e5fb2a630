import { NavigationContainerRefContext, useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { lockVault } from '../../../store/photos/vaultThunks';

const VAULT_ROUTE_NAMES = ['Photos', 'Capture', 'Compare', 'PhotoSettings', 'PhotoViewer'];

/** Locks the vault when this screen blurs or unmounts, unless another vault screen has the focus. */
export function useLockOnExit(): void {
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  useFocusEffect(
    useCallback(
      () => () => {
        if (!VAULT_ROUTE_NAMES.includes(container?.getCurrentRoute()?.name ?? '')) {
          dispatch(lockVault());
        }
      },
      [container, dispatch],
    ),
  );
}
