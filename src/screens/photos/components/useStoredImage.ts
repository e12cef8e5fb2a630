import { useMemo } from 'react';
import type { ImageSize } from '../../../domain/photos/photoFile';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { loadStoredImage } from '../../../store/photos/photoThunks';
import { useImageResult, type ImageState } from './useImageResult';

/** Keeps one image decrypted while the component shows it. */
export function useStoredImage(
  { id, date }: PhotoSetReference,
  pose: Pose,
  size: ImageSize,
): ImageState {
  return useImageResult(
    useMemo(() => loadStoredImage({ id, date }, { pose, size }), [id, date, pose, size]),
  );
}
