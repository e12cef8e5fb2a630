import type { NoticeTone } from '../../components/states/noticeAppearances';
import type { PlanFailure } from '../../services/planner/Planner';

interface FailureNotice {
  tone: NoticeTone;
  title: string;
  message: string;
  /** What the main button does in place of Generate. */
  remedy?: 'retry' | 'providerSettings';
}

export const FAILURE_NOTICES: Record<Exclude<PlanFailure, 'proRequired'>, FailureNotice> = {
  offline: {
    tone: 'error',
    title: 'Planner unavailable',
    message: 'You’re offline. Your request is kept for when you reconnect.',
    remedy: 'retry',
  },
  unavailable: {
    tone: 'error',
    title: 'Planner unavailable',
    message: 'Your request is kept. Try again in a little while.',
    remedy: 'retry',
  },
  timeout: {
    tone: 'warning',
    title: 'No plan after 30 seconds',
    message: 'It may still be on its way. Retry picks up the same plan.',
    remedy: 'retry',
  },
  cancelled: {
    tone: 'info',
    title: 'Cancelled',
    message: 'Your request is kept and your plan is unchanged.',
  },
  unusableDraft: {
    tone: 'error',
    title: 'That draft wasn’t usable',
    message: 'It didn’t pass the checks on a plan. Retry, or reword your request.',
    remedy: 'retry',
  },
  freeLimit: {
    tone: 'warning',
    title: 'Limit reached',
    message: 'You’ve used the included hosted plans. Planning with your own key still works.',
  },
  dailyLimit: {
    tone: 'warning',
    title: 'Limit reached',
    message: 'That’s all the hosted plans for today. Try tomorrow, or use your own key.',
  },
  monthlyLimit: {
    tone: 'warning',
    title: 'Limit reached',
    message:
      'That’s all the hosted plans for these 30 days. Planning with your own key still works.',
  },
  requestRejected: {
    tone: 'error',
    title: 'The planner couldn’t take this request',
    message: 'It may be too large. Leave out Lifts, then generate again.',
  },
  keyMissing: {
    tone: 'info',
    title: 'No key on this phone',
    message: 'Add your provider’s API key first. Nothing was sent.',
    remedy: 'providerSettings',
  },
  keyRejected: {
    tone: 'error',
    title: 'Your key was rejected',
    message: 'Check that it’s complete and still active with your provider.',
    remedy: 'providerSettings',
  },
  modelRejected: {
    tone: 'error',
    title: 'Your provider refused the request',
    message:
      'Check the address, the model name and your credit. The model needs structured output.',
    remedy: 'providerSettings',
  },
  providerLimit: {
    tone: 'warning',
    title: 'Limit reached',
    message: 'Your provider is busy, or your account there is out of credit.',
    remedy: 'retry',
  },
};
