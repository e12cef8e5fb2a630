export const workoutSizes = {
  /** The space that the rest bar covers, without the safe area. */
  restBar: 100,
  effortColumn: 40,
  effortPill: 30,
  narrowBodyMap: 84,
  sleeveHeight: 9,
  shaftHeight: 5,
  minShaftWidth: 64,
  collarWidth: 7,
  collarHeight: 24,
  largePlateWidth: 26,
  smallPlateWidth: 9,
  minPlateHeight: 22,
  maxPlateHeight: 72,
} as const;
