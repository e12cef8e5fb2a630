import { noop } from 'es-toolkit';
import { CloudError } from './CloudError';
import type { CloudStore } from './CloudStore';

function rejectRequest(): Promise<never> {
  return Promise.reject(new CloudError('unsupported'));
}

export const unsupportedCloudStore: CloudStore = {
  isSupported: false,
  getAccountId: rejectRequest,
  subscribeToAccountChanges: () => noop,
  createZone: rejectRequest,
  deleteZone: rejectRequest,
  fetchChanges: rejectRequest,
  fetchRecords: rejectRequest,
  fetchAssets: rejectRequest,
  saveRecords: rejectRequest,
  deleteRecord: rejectRequest,
};
