import { useEffect } from 'react';
import { showToast } from '../../components/states/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectFailedSettingsSaveCount } from '../../store/persistence/storageSlice';
import { flushSettings } from '../../store/persistence/storageThunks';

export function useUnsavedSettingsToast(): void {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector(selectFailedSettingsSaveCount);

  useEffect(() => {
    if (failureCount > 0) {
      showToast({
        tone: 'error',
        message: 'Couldn’t save your settings. Check that the phone has free space.',
        action: { label: 'Retry', onPress: () => dispatch(flushSettings()) },
      });
    }
  }, [dispatch, failureCount]);
}
