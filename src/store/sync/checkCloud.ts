import type { OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import { CloudError } from '../../services/sync/CloudError';
import { hasCloudLog } from '../../storage/sync/log/syncLog';
import { saveDraft } from '../onboarding/onboardingThunks';
import type { AppThunk } from '../types';

type CloudCheck = OnboardingDraft['cloudCheck'];

/** Looks for a log in iCloud and saves the result in the onboarding draft. */
export function checkCloud(): AppThunk<Promise<CloudCheck>> {
  return async (dispatch, _getState, { services }) => {
    let cloudCheck: CloudCheck;
    try {
      cloudCheck = (await hasCloudLog(services.cloudStore)) ? 'found' : 'none';
    } catch (error) {
      if (!(error instanceof CloudError)) {
        throw error;
      }
      cloudCheck = error.code === 'unsupported' ? 'none' : 'failed';
    }
    await dispatch(saveDraft({ cloudCheck }));
    return cloudCheck;
  };
}
