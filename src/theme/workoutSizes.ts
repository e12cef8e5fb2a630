export const workoutSizes = {
  effortColumn: 40,
  effortPill: 30,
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
