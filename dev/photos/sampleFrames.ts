import back1 from './frames/back-1.jpg';
import back2 from './frames/back-2.jpg';
import back3 from './frames/back-3.jpg';
import back4 from './frames/back-4.jpg';
import front1 from './frames/front-1.jpg';
import front2 from './frames/front-2.jpg';
import front3 from './frames/front-3.jpg';
import front4 from './frames/front-4.jpg';
import side1 from './frames/side-1.jpg';
import side2 from './frames/side-2.jpg';
import side3 from './frames/side-3.jpg';
import side4 from './frames/side-4.jpg';

/** Drawn frames of 900 × 1200 pixels, oldest first, as the bundler's asset references. */
export const SAMPLE_FRAMES = {
  front: [front1, front2, front3, front4],
  side: [side1, side2, side3, side4],
  back: [back1, back2, back3, back4],
} as const;
