import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { colors } from '../../theme';
import { READ_FAILURE_TEXTS } from './readFailureTexts';
import { RecoveryActions } from './RecoveryActions';

interface RecoveryScreenProps {
  failure: ReadFailure;
}

export function RecoveryScreen({ failure }: RecoveryScreenProps): ReactElement {
  return (
    <Screen hasGlow footer={<RecoveryActions failure={failure} />}>
      <StateMessage
        icon={DatabaseBackup}
        iconColor={colors.warmup}
        {...READ_FAILURE_TEXTS[failure.kind]}
      />
    </Screen>
  );
}
