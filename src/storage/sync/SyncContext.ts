import type { PhotoVault } from '../photos/photoVault';
import type { VaultContext } from '../photos/VaultContext';

export interface SyncContext extends VaultContext {
  photoVault: PhotoVault;
  /** While it returns true, a sync stops before a photo set or a large batch of records. */
  shouldDeferBulkTransfer?: () => boolean;
}
