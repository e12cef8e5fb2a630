/** `unavailable`: the device has no passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
