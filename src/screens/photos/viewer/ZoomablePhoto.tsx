import type { ReactElement } from 'react';
import { describePhoto } from '../../../domain/photos/photoLabels';
import { useStoredImage } from '../components/useStoredImage';
import { FullPhoto } from './FullPhoto';
import { useAspectRatio } from './useAspectRatio';
import type { ViewedPhoto } from './usePhotoViewer';
import { ZoomableFrame } from './ZoomableFrame';

interface ZoomablePhotoProps extends ViewedPhoto {
  onSwipe: (offset: number) => void;
}

/** Keeps its zoom while mounted, so each photo needs its own `key`. */
export function ZoomablePhoto({ set, pose, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { result, reloadImage } = useStoredImage(set, pose, 'full');
  const aspectRatio = useAspectRatio(set, pose);
  return (
    <ZoomableFrame
      aspectRatio={aspectRatio}
      isZoomable={result?.status === 'ready'}
      onSwipe={onSwipe}
    >
      <FullPhoto result={result} label={describePhoto(set, pose)} onRetry={reloadImage} />
    </ZoomableFrame>
  );
}
