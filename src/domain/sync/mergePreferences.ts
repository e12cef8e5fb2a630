import { isEqual } from 'es-toolkit';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferences/preferences';

/**
 * Combines the preferences when a device first joins an account. The cloud's values win whatever
 * their age, except for plates and nutrition goals that were never set there.
 */
export function mergePreferences(cloud: Preferences, local: Preferences): Preferences {
  function pickValue<Key extends keyof Preferences>(key: Key): Preferences[Key] {
    return isEqual(cloud[key], DEFAULT_PREFERENCES[key]) ? local[key] : cloud[key];
  }
  return { ...cloud, barbell: pickValue('barbell'), nutritionGoals: pickValue('nutritionGoals') };
}
