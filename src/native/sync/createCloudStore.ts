import { mapValues } from 'es-toolkit';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { z } from 'zod';
import { CLOUD_ERROR_CODES, CloudError } from '../../services/sync/CloudError';
import type { CloudStore } from '../../services/sync/CloudStore';
import type { Spec } from '../specs/NativeCloudStore';

const rejectionSchema = z.object({
  code: z.enum(CLOUD_ERROR_CODES),
  userInfo: z.object({ retryAfterSeconds: z.number().optional() }).nullish(),
});

function throwCloudError(cause: unknown): never {
  const rejection = rejectionSchema.safeParse(cause).data;
  const retryAfterMs = (rejection?.userInfo?.retryAfterSeconds ?? 0) * 1000;
  throw new CloudError(rejection?.code ?? 'unknown', { retryAfterMs, cause });
}

export function createCloudStore(nativeModule: Spec): CloudStore {
  nativeModule.observeAccount();
  return {
    isSupported: true,
    getAccountId: () => nativeModule.getAccountId().catch(throwCloudError),
    subscribeToAccountChanges(listener) {
      const subscription = nativeModule.onAccountChanged(listener);
      return () => subscription.remove();
    },
    createZone: zone => nativeModule.createZone(zone).catch(throwCloudError),
    deleteZone: zone => nativeModule.deleteZone(zone).catch(throwCloudError),
    fetchChanges: (zone, token) => nativeModule.fetchChanges(zone, token).catch(throwCloudError),
    fetchRecords: (zone, names) => nativeModule.fetchRecords(zone, names).catch(throwCloudError),
    async fetchAssets(zone, name) {
      const assets = await nativeModule.fetchAssets(zone, name).catch(throwCloudError);
      return assets ? mapValues(assets, base64 => new Uint8Array(toByteArray(base64))) : null;
    },
    saveRecords(zone, records, policy) {
      const encodedRecords = records.map(({ assets = {}, ...record }) => ({
        ...record,
        assets: mapValues(assets, bytes => fromByteArray(bytes)),
      }));
      return nativeModule
        .saveRecords(zone, JSON.stringify(encodedRecords), policy === 'overwrite')
        .catch(throwCloudError);
    },
    deleteRecord: (zone, name) => nativeModule.deleteRecord(zone, name).catch(throwCloudError),
  };
}
