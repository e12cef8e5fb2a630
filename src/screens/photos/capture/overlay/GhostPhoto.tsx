import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describePhoto } from '../../../../domain/photos/photoLabels';
import {
  isLensMirrored,
  type Lens,
  type PhotoSetReference,
  type Pose,
} from '../../../../domain/photos/photoSet';
import { GHOST_OPACITY } from '../../../../theme';
import { PhotoImage } from '../../components/PhotoImage';
import { useStoredImage } from '../../components/useStoredImage';
import { PoseGuide } from './PoseGuide';

interface GhostPhotoProps {
  set: PhotoSetReference;
  pose: Pose;
  /** The lens of the preview, whose mirroring the ghost matches. */
  lens: Lens;
}

/** Falls back to the outline when the photo cannot be opened. */
export function GhostPhoto({ set, pose, lens }: GhostPhotoProps): ReactElement {
  const { result } = useStoredImage(set, pose, 'full');
  if (result && result.status !== 'ready') {
    return <PoseGuide outlinedPose={pose} />;
  }
  return (
    <>
      <PhotoImage
        result={result}
        label={`Ghost: ${describePhoto(set, pose)}`}
        isMirrored={isLensMirrored(lens)}
        imageStyle={styles.ghost}
      />
      <PoseGuide />
    </>
  );
}

const styles = StyleSheet.create({
  ghost: { opacity: GHOST_OPACITY },
});
