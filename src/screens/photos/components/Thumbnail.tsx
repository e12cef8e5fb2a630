import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoSetReference, Pose } from '../../../domain/photos/photoSet';
import { describePhoto } from '../../../domain/photos/photoLabels';
import { PhotoImage } from './PhotoImage';
import { useStoredImage } from './useStoredImage';

interface ThumbnailProps {
  set: PhotoSetReference;
  pose: Pose;
  isTorsoCrop?: boolean;
}

export function Thumbnail({ set, pose, isTorsoCrop }: ThumbnailProps): ReactElement {
  const { result } = useStoredImage(set, pose, 'thumbnail');
  return (
    <PhotoImage
      result={result}
      label={describePhoto(set, pose)}
      imageStyle={isTorsoCrop && styles.torso}
    />
  );
}

const styles = StyleSheet.create({
  torso: { left: '-35%', right: '-35%', top: '-6%', bottom: '-80%' },
});
