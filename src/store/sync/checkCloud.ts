import type { OnboardingDraft } from '../../domain/onboarding/onboardingDraft';
import { CloudError } from '../../services/sync/CloudError';
import { hasCloudLog } from '../../storage/sync/log/syncLog';
import { draftChanged } from '../onboarding/onboardingSlice';
import { saveDraft } from '../onboarding/onboardingThunks';
import type { AppThunk } from '../types';
import { selectCloudCheck } from './syncSelectors';

/** Looks for a log in iCloud and saves the result in the onboarding draft. */
export function checkCloud(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(draftChanged({ cloudCheck: 'pending' }));
    let cloudCheck: OnboardingDraft['cloudCheck'];
    try {
      cloudCheck = (await hasCloudLog(services.cloudStore)) ? 'found' : 'none';
    } catch (error) {
      if (!(error instanceof CloudError)) {
        throw error;
      }
      cloudCheck = error.code === 'unsupported' ? 'none' : 'failed';
    }
    await dispatch(saveDraft({ cloudCheck }));
  };
}

/** Runs the check unless an earlier launch already found a log. */
export function resumeCloudCheck(): AppThunk {
  return async (dispatch, getState) => {
    if (selectCloudCheck(getState()) !== 'found') {
      await dispatch(checkCloud());
    }
  };
}
