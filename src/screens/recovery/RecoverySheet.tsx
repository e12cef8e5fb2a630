import type { ReactElement } from 'react';
import { Sheet } from '../../components/sheets/Sheet';
import { AppText } from '../../components/text/AppText';
import { useAppDispatch } from '../../hooks/storeHooks';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { readFailureCleared } from '../../store/persistence/storageSlice';
import { colors } from '../../theme';
import { READ_FAILURE_TEXTS } from './readFailureTexts';
import { RecoveryActions } from './RecoveryActions';

interface RecoverySheetProps {
  failure: ReadFailure;
}

export function RecoverySheet({ failure }: RecoverySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { title, message } = READ_FAILURE_TEXTS[failure.kind];
  return (
    <Sheet
      isVisible
      title={title}
      footer={<RecoveryActions failure={failure} />}
      onClose={() => dispatch(readFailureCleared())}
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Sheet>
  );
}
