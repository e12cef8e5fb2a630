import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { MotionSensor } from '../../services/photos/MotionSensor';

const SAMPLE_INTERVAL_MS = 100;

/** Android reports m/s² and iOS reports g. */
const UNITS_PER_G = Platform.OS === 'android' ? 9.80665 : 1;

export const deviceMotionSensor: MotionSensor = {
  subscribe(listener) {
    let isSubscribed = true;
    setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
    const subscription = accelerometer.subscribe({
      next({ x, y, z }) {
        if (isSubscribed) {
          listener({ x: x / UNITS_PER_G, y: y / UNITS_PER_G, z: z / UNITS_PER_G });
        } else {
          // Unsubscribing before the library's availability check settles leaves the sensor on.
          subscription.unsubscribe();
        }
      },
      // The only error is a missing sensor, which the interface reports as no samples.
      error: noop,
    });
    return () => {
      isSubscribed = false;
    };
  },
};
