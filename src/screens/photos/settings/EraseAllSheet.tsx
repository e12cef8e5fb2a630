import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { Banner } from '../../../components/states/Banner';
import { showToast } from '../../../components/states/showToast';
import { AppText } from '../../../components/text/AppText';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { eraseVault } from '../../../store/photos/photoThunks';
import { colors } from '../../../theme';
import { useDeletionWarning } from '../components/useDeletionWarning';

interface EraseAllSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

const CONFIRMATION_TEXT = 'ERASE';

export function EraseAllSheet({ isVisible, onClose }: EraseAllSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runSave, isSaving, errorMessage } = useSaveAction('inline');
  const warning = useDeletionWarning('Every progress photo');
  const [text, setText] = useState('');

  async function erasePhotos(): Promise<void> {
    await dispatch(eraseVault());
    onClose();
    showToast({ message: 'Photos erased from this phone', tone: 'success' });
  }

  return (
    <Sheet
      title="Erase all photos?"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Erase photos"
          isDisabled={text !== CONFIRMATION_TEXT}
          isBusy={isSaving}
          onPress={() => runSave(erasePhotos)}
        />
      }
    >
      <AppText color={colors.textSecondary}>{warning}</AppText>
      <TextField
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {errorMessage && <Banner tone="error" message="Couldn’t finish erasing. Try again." />}
    </Sheet>
  );
}
