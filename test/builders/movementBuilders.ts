export function buildCustomMovementRecord({
  id = 'custom',
  isArchived = false,
  ...definition
} = {}) {
  return {
    id,
    updatedAt: 0,
    note: '',
    isArchived,
    definition: {
      name: 'Svend Press',
      muscleGroup: 'chest',
      primaryMuscles: ['chest'],
      secondaryMuscles: [],
      equipment: 'dumbbell',
      loadType: 'external',
      cue: '',
      ...definition,
    },
  };
}
