import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { POSE_LABELS } from '../../../domain/photos/photoLabels';
import { POSES, type Pose } from '../../../domain/photos/photoSet';

interface PoseControlProps {
  value: Pose;
  onChange: (pose: Pose) => void;
}

const OPTIONS = POSES.map(pose => ({ value: pose, label: POSE_LABELS[pose] }));

export function PoseControl(props: PoseControlProps): ReactElement {
  return <SegmentedControl label="Pose" options={OPTIONS} {...props} />;
}
