import { upperFirst } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import type { BillingOutcome } from '../../../store/planner/billingThunks';
import {
  selectIsPro,
  selectIsVerificationUnreachable,
} from '../../../store/planner/entitlementSlice';
import type { BillingActions } from '../useBillingActions';

interface BillingNoticeProps {
  actions: BillingActions;
}

type Notices = Record<Exclude<BillingOutcome, 'unreachable'>, ComponentProps<typeof Banner>>;

function getNotices(storeName: string): Notices {
  const subject = upperFirst(storeName);
  return {
    pro: { tone: 'success', message: 'Your subscription is confirmed.' },
    cancelled: { tone: 'info', title: 'Cancelled', message: 'You weren’t charged.' },
    pending: {
      tone: 'info',
      title: 'Purchase pending',
      message: `${subject} is waiting for approval or payment. Pro starts by itself once that’s done.`,
    },
    failed: {
      tone: 'error',
      title: 'That didn’t go through',
      message: `Check your connection and your account in ${storeName}, then try again.`,
    },
    noPurchase: {
      tone: 'info',
      title: 'Nothing to restore',
      message: `${subject} has no current Pro subscription on this account.`,
    },
    expired: {
      tone: 'info',
      title: 'Your subscription has ended',
      message: 'Your log and your plans are all still here.',
    },
    rejected: {
      tone: 'error',
      title: 'The purchase wasn’t recognised',
      message: `${subject} didn’t confirm it. Check your subscriptions there, then restore.`,
    },
  };
}

export function BillingNotice({
  actions: { outcome, verifyAction },
}: BillingNoticeProps): ReactElement | null {
  const { billing } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const isUnreachable = useAppSelector(selectIsVerificationUnreachable);
  if (isUnreachable && (isPro || outcome === null || outcome === 'unreachable')) {
    const message = isPro
      ? 'Pro stays on in the meantime.'
      : 'Any purchase you made is safe, and starts once it’s confirmed.';
    return (
      <Banner
        isAnnounced
        tone="warning"
        title="Couldn’t verify Pro"
        message={message}
        action={verifyAction}
      />
    );
  }
  if (outcome === null || outcome === 'unreachable') {
    return null;
  }
  return <Banner isAnnounced {...getNotices(billing.store.name)[outcome]} />;
}
