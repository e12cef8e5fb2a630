import { addDays, toTimestamp } from '../../src/domain/calendar/localDate';
import type { Services } from '../../src/services/Services';
import { FRAME_INDEXES, type SamplePhotoSource } from '../photos/SamplePhotoSource';
import type { SeedContext } from './SeedContext';

/** By frame index. */
const DAYS_BEFORE_END = [92, 57, 29, 1] as const;

export async function seedPhotos({ services, photoVault, endDate }: SeedContext): Promise<void> {
  const { loadSamplePhoto } = services as Services & SamplePhotoSource;
  for (const frameIndex of FRAME_INDEXES) {
    const [front, side, back] = await Promise.all([
      loadSamplePhoto('front', frameIndex),
      loadSamplePhoto('side', frameIndex),
      loadSamplePhoto('back', frameIndex),
    ]);
    const takenAt = toTimestamp(addDays(endDate, -DAYS_BEFORE_END[frameIndex]), '08:30');
    await photoVault.saveSet({ front, side, back }, takenAt);
  }
}
