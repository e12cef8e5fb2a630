import type { ReactElement } from 'react';
import { describePhoto } from '../../../domain/photos/photoLabels';
import { PHOTO_ASPECT_RATIO } from '../../../theme';
import { useStoredImage } from '../components/useStoredImage';
import { FullPhoto } from './FullPhoto';
import type { ViewedPhoto } from './usePhotoViewer';
import { ZoomableFrame } from './ZoomableFrame';

interface ZoomablePhotoProps extends ViewedPhoto {
  onSwipe: (offset: number) => void;
}

/** Keeps its zoom while mounted, so each photo needs its own `key`. */
export function ZoomablePhoto({ set, pose, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { result, reloadImage } = useStoredImage(set, pose, 'full');
  const isReady = result?.status === 'ready';
  return (
    <ZoomableFrame
      aspectRatio={isReady ? result.aspectRatio : PHOTO_ASPECT_RATIO}
      isZoomable={isReady}
      onSwipe={onSwipe}
    >
      <FullPhoto result={result} label={describePhoto(set, pose)} onRetry={reloadImage} />
    </ZoomableFrame>
  );
}
