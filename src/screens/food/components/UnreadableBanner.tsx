import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { ReadFailure } from '../../../storage/database/storageErrors';
import { readFailed } from '../../../store/persistence/storageSlice';
import { retryReads } from '../../../store/persistence/storageThunks';

export type QueryFailure = ReadFailure | SerializedError;

interface UnreadableBannerProps {
  title: string;
  failure: QueryFailure;
}

/** Leads to the recovery sheet, which can retry, export or set the unreadable part aside. */
export function UnreadableBanner({ title, failure }: UnreadableBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const action =
    'key' in failure
      ? { label: 'Fix', onPress: () => dispatch(readFailed(failure)) }
      : { label: 'Retry', onPress: () => dispatch(retryReads()) };
  return (
    <Banner
      tone="error"
      title={title}
      message="Part of your food log couldn’t be read. Nothing was changed."
      action={action}
    />
  );
}
