import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Lens } from '../../../domain/photos/photoSet';
import { VaultGate } from '../lock/VaultGate';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { useCaptureDraft } from './useCaptureDraft';

/** The draft is outside the gate, so an interruption that locks the vault loses no shot. */
export function CaptureScreen(): ReactElement {
  const navigation = useNavigation();
  const draft = useCaptureDraft();
  const [selectedLens, setSelectedLens] = useState<Lens | null>(null);
  return (
    <>
      <VaultGate>
        {draft.reviewPhotos ? (
          <ReviewStep
            photos={draft.reviewPhotos}
            pose={draft.pose}
            onSelectPose={draft.setPose}
            onRetake={() => draft.setIsRetaking(true)}
            onSave={draft.saveDraft}
            onBack={navigation.goBack}
          />
        ) : (
          <CameraStep
            pose={draft.pose}
            selectedLens={selectedLens}
            onSelectLens={setSelectedLens}
            onCapture={draft.addPhoto}
            onClose={draft.isRetaking ? () => draft.setIsRetaking(false) : navigation.goBack}
          />
        )}
      </VaultGate>
      <ConfirmSheet
        {...draft.discardSheetProps}
        title="Discard these photos?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep them"
        isDestructive
      />
    </>
  );
}
