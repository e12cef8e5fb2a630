import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { ImageResult } from '../../../storage/photos/imageSession';
import type { AppThunk } from '../../../store/types';

type LoadImage = AppThunk<Promise<ImageResult>>;

export interface ImageState {
  /** Null while loading. */
  result: ImageResult | null;
  /** Only for a failed `result`, since it disposes the current image. */
  reloadImage(): void;
}

/** Runs the memoized `loadImage` and disposes its image afterwards. */
export function useImageResult(loadImage: LoadImage): ImageState {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(1);
  const [loaded, setLoaded] = useState<{ loadImage: LoadImage; result: ImageResult }>();

  useEffect(() => {
    let isCurrent = true;
    const request = dispatch(loadImage);
    void request.then(result => isCurrent && setLoaded({ loadImage, result }));
    return () => {
      isCurrent = false;
      void request.then(result => result.status === 'ready' && result.image.dispose());
    };
  }, [attemptCount, dispatch, loadImage]);

  return {
    result: loaded?.loadImage === loadImage ? loaded.result : null,
    reloadImage: () => setAttemptCount(attemptCount + 1),
  };
}
