import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import type { SyncFailure } from '../../domain/sync/syncStatus';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSheet } from '../../hooks/useSheet';
import { syncRequested } from '../../store/sync/syncSlice';
import { colors } from '../../theme';
import { SwitchAccountSheet } from './SwitchAccountSheet';

interface SyncFailureRowProps {
  failure?: SyncFailure | null;
}

/** Says what to do about a failure that does not pass by itself. */
export function SyncFailureRow({ failure }: SyncFailureRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const accountSheet = useSheet();
  const rowsByFailure: Partial<Record<SyncFailure, ListRowProps>> = {
    signedOut: {
      label: 'Sign in to iCloud',
      caption:
        'Open the Settings app and sign in at the top. Everything stays on this phone meanwhile.',
    },
    quotaExceeded: {
      label: 'Free up iCloud storage',
      caption:
        'Open the Settings app, tap your name, then iCloud. Sync carries on once there is room.',
    },
    accountChanged: {
      label: 'Sync with this account',
      caption: 'Or sign back in to the previous one. Nothing is sent until you choose.',
      onPress: () => accountSheet.open(),
    },
    failed: {
      label: 'Retry',
      caption: 'Nothing was lost. Ironsage also keeps trying.',
      onPress: () => dispatch(syncRequested()),
    },
  };
  const row = failure && rowsByFailure[failure];
  return (
    <>
      {row && <ListRow icon={CloudAlert} iconColor={colors.warmup} {...row} />}
      <SwitchAccountSheet key={accountSheet.key} {...accountSheet.props} />
    </>
  );
}
