import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** Plays the light haptic of one stepper step. */
export const StepHapticContext = createContext<() => void>(noop);
