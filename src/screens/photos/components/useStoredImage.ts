import { useMemo } from 'react';
import type { ImageSize } from '../../../domain/photos/photoFile';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import type { ImageResult } from '../../../storage/photos/imageSession';
import { loadStoredImage } from '../../../store/photos/photoThunks';
import { useImageResult } from './useImageResult';

/** Keeps one image decrypted while the component shows it. Returns null while loading. */
export function useStoredImage(
  { id, date }: PhotoSetReference,
  pose: Pose,
  size: ImageSize,
): ImageResult | null {
  return useImageResult(
    useMemo(() => loadStoredImage({ id, date }, { pose, size }), [id, date, pose, size]),
  );
}
