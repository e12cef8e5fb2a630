import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { StateMessage } from '../../../components/states/StateMessage';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { selectVault } from '../../../store/photos/vaultSlice';
import { unlockVault } from '../../../store/photos/vaultThunks';

export function UnlockCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { status, unlockFailure } = useAppSelector(selectVault);
  const action = { isBusy: status === 'authenticating', onPress: () => dispatch(unlockVault()) };

  if (unlockFailure === 'unavailable') {
    return (
      <StateMessage
        variant="hero"
        icon={ShieldAlert}
        title="Set a passcode first"
        message="The vault opens with this phone’s screen lock, and there isn’t one. Add it in the phone’s settings, then try again."
        action={{ ...action, label: 'Retry' }}
      />
    );
  }
  return (
    <>
      {unlockFailure === 'failed' && (
        <Banner tone="error" message="The phone couldn’t confirm that it’s you. Try again." />
      )}
      <StateMessage
        variant="hero"
        icon={Lock}
        title="Photos are locked"
        message="Use your face, fingerprint or passcode to open the vault."
        action={{ ...action, label: 'Unlock', icon: ScanFace }}
      />
    </>
  );
}
