import ReactNativeBiometrics from 'react-native-biometrics';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import type { Biometrics } from '../../services/photos/Biometrics';

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const deviceBiometrics: Biometrics = {
  async authenticate(promptMessage) {
    if (!(await isPasscodeAuthAvailable())) {
      return 'unavailable';
    }
    // The library resolves on a cancellation and rejects on every other failure.
    return biometrics.simplePrompt({ promptMessage }).then(
      ({ success }) => (success ? 'success' : 'cancelled'),
      () => 'failed',
    );
  },
};
