import type { CapturedPhoto } from '../../src/domain/photos/photoFile';
import type { Pose } from '../../src/domain/photos/photoSet';

export const FRAME_INDEXES = [0, 1, 2, 3] as const;
export type FrameIndex = (typeof FRAME_INDEXES)[number];

/** What the fake services add for the scenario seeder. */
export interface SamplePhotoSource {
  loadSamplePhoto(pose: Pose, frameIndex: FrameIndex): Promise<CapturedPhoto>;
}
