import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../../services/device/SecureStore';

function getServiceName(name: string): string {
  return `app.ironsage.${name}`;
}

export const deviceSecureStore: SecureStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
