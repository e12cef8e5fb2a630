import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { readFailed } from '../../store/persistence/storageSlice';
import { retryReads } from '../../store/persistence/storageThunks';

interface ReadFailureBannerProps {
  title: string;
  /** The error of a `storageApi` query. */
  error: ReadFailure | SerializedError;
}

export function ReadFailureBanner({ title, error }: ReadFailureBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const action =
    'key' in error
      ? { label: 'Review', onPress: () => dispatch(readFailed(error)) }
      : { label: 'Retry', onPress: () => dispatch(retryReads()) };
  return (
    <Banner
      tone="error"
      title={title}
      message="The rest of your log is unaffected."
      action={action}
    />
  );
}
