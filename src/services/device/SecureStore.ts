/** Secrets that stay on this device and are readable only while it is unlocked. */
export interface SecureStore {
  /** Resolves null only when `name` is absent. Every other failure rejects. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
