import type { Acceleration } from '../../domain/photos/shutter';

export interface MotionSensor {
  /** Reports nothing on a device without the sensor. Returns the function that unsubscribes. */
  subscribe(listener: (sample: Acceleration) => void): () => void;
}
