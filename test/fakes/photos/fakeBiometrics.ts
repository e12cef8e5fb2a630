import type { AuthenticationResult } from '../../../src/services/photos/Biometrics';

export function createFakeBiometrics(result: AuthenticationResult = 'success') {
  const biometrics = {
    result,
    promptCount: 0,
    async authenticate(): Promise<AuthenticationResult> {
      biometrics.promptCount += 1;
      return biometrics.result;
    },
  };
  return biometrics;
}
