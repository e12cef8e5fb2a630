import type { PhotoVault } from '../photos/photoVault';
import type { VaultContext } from '../photos/VaultContext';

export interface SyncContext extends VaultContext {
  photoVault: PhotoVault;
}
