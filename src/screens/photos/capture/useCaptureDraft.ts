import { useState } from 'react';
import { showToast } from '../../../components/states/showToast';
import type { CapturedPhoto } from '../../../domain/photos/photoFile';
import { POSES, type Pose } from '../../../domain/photos/photoSet';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import {
  useUnsavedChangesGuard,
  type UnsavedChangesGuard,
} from '../../../hooks/useUnsavedChangesGuard';
import { savePhotos } from '../../../store/photos/photoThunks';

type CapturedPhotos = Record<Pose, CapturedPhoto>;

interface CaptureDraft {
  /** The pose in the camera, or the selected one in the review. */
  pose: Pose;
  /** Null while the camera is shown. */
  reviewPhotos: CapturedPhotos | null;
  isRetaking: boolean;
  setPose(pose: Pose): void;
  setIsRetaking(isRetaking: boolean): void;
  addPhoto(photo: CapturedPhoto): void;
  saveDraft(photos: CapturedPhotos): Promise<void>;
  discardSheetProps: UnsavedChangesGuard['sheetProps'];
}

function isComplete(photos: Partial<CapturedPhotos>): photos is CapturedPhotos {
  return POSES.every(pose => photos[pose]);
}

/** Holds the unsaved shots in component state, which keeps them out of the store. */
export function useCaptureDraft(): CaptureDraft {
  const dispatch = useAppDispatch();
  const { clock, haptics, sounds } = useServices();
  const [photos, setPhotos] = useState<Partial<CapturedPhotos>>({});
  const [lastShotAt, setLastShotAt] = useState(0);
  const [pose, setPose] = useState<Pose>('front');
  const [isRetaking, setIsRetaking] = useState(false);
  const guard = useUnsavedChangesGuard(Object.keys(photos).length > 0);

  return {
    pose,
    reviewPhotos: isComplete(photos) && !isRetaking ? photos : null,
    isRetaking,
    setPose,
    setIsRetaking,
    addPhoto(photo) {
      const nextPhotos = { ...photos, [pose]: photo };
      const nextPose = POSES.find(candidate => !nextPhotos[candidate]);
      sounds.play(nextPose ? 'turn' : 'done');
      setPhotos(nextPhotos);
      setLastShotAt(clock.now());
      setPose(nextPose ?? (isRetaking ? pose : 'front'));
      setIsRetaking(false);
    },
    async saveDraft(completePhotos) {
      await dispatch(savePhotos(completePhotos, lastShotAt));
      haptics.play('success');
      showToast({ message: 'Photos encrypted and saved', tone: 'success' });
      guard.leaveScreen();
    },
    discardSheetProps: guard.sheetProps,
  };
}
