import Archive from 'lucide-react-native/icons/archive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/states/Banner';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { quarantineKey, retryReads, shareRawValues } from '../../store/persistence/storageThunks';
import { spacing } from '../../theme';

interface RecoveryActionsProps {
  failure: ReadFailure;
}

export function RecoveryActions({ failure }: RecoveryActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  return (
    <View style={styles.actions}>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label="Retry"
        icon={RotateCw}
        isBusy={isSaving}
        onPress={() => runSave(() => dispatch(retryReads()))}
      />
      <Button
        variant="secondary"
        label="Export raw data"
        icon={Share}
        onPress={() => runSave(() => dispatch(shareRawValues()))}
      />
      {failure.kind === 'damaged' && (
        <Button
          variant="tertiary"
          label="Set aside and continue"
          icon={Archive}
          onPress={() => runSave(() => dispatch(quarantineKey(failure.key)))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.cardGap },
});
