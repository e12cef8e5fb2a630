import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { ImageResult } from '../../../storage/photos/imageSession';
import type { AppThunk } from '../../../store/types';

type LoadImage = AppThunk<Promise<ImageResult>>;

/** Runs the memoized `loadImage` and disposes its image afterwards. Returns null while loading. */
export function useImageResult(loadImage: LoadImage): ImageResult | null {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ loadImage: LoadImage; result: ImageResult }>();

  useEffect(() => {
    let isCurrent = true;
    const request = dispatch(loadImage);
    void request.then(result => isCurrent && setLoaded({ loadImage, result }));
    return () => {
      isCurrent = false;
      void request.then(result => result.status === 'ready' && result.image.dispose());
    };
  }, [dispatch, loadImage]);

  return loaded?.loadImage === loadImage ? loaded.result : null;
}
