/** A gap of this many calendar days starts a comeback ramp. */
export const COMEBACK_DAY_COUNT = 14;

/** The percentage of the working weight at each ramp step. */
export const RAMP_PERCENTAGES = { 1: 80, 2: 90 } as const;

export const STALL_FAIL_STREAK = 3;
export const STALL_PERCENTAGE = 90;

/** A set that differs from the target weight by more than this is not an attempt at the target. */
export const WEIGHT_TOLERANCE_PERCENTAGE = 10;

export const MAX_RPE_FOR_INCREASE = 8;
export const EFFORT_GATE_RPE = 9.5;

/** `repMax` minus `repMin` of a rep range that is derived from what was lifted. */
export const MIN_SUGGESTED_RANGE_WIDTH = 2;

export const SECONDS_INCREMENT = 5;
export const MAX_TARGET_REPS = 50;
export const MAX_TARGET_SECONDS = 3600;
