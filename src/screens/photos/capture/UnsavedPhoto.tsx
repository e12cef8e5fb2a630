import { useMemo, type ReactElement } from 'react';
import type { CapturedPhoto, PhotoFile } from '../../../domain/photos/photoFile';
import { loadCapturedImage } from '../../../store/photos/photoThunks';
import { PhotoImage } from '../components/PhotoImage';
import { useImageResult } from '../components/useImageResult';

interface UnsavedPhotoProps extends PhotoFile {
  photo: CapturedPhoto;
}

export function UnsavedPhoto({ photo, pose, size }: UnsavedPhotoProps): ReactElement {
  const { result } = useImageResult(useMemo(() => loadCapturedImage(photo, size), [photo, size]));
  return <PhotoImage result={result} label={`New ${pose} photo`} />;
}
