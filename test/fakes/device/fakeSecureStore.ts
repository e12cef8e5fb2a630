export function createFakeSecureStore() {
  function assertAvailable(name: string) {
    if (!store.isAvailable) {
      throw new Error(`Simulated keychain failure for secret "${name}"`);
    }
  }

  const store = {
    secrets: new Map<string, string>(),
    isAvailable: true,

    async getSecret(name: string) {
      assertAvailable(name);
      return store.secrets.get(name) ?? null;
    },
    async setSecret(name: string, value: string) {
      assertAvailable(name);
      store.secrets.set(name, value);
    },
    async deleteSecret(name: string) {
      assertAvailable(name);
      store.secrets.delete(name);
    },
  };
  return store;
}
