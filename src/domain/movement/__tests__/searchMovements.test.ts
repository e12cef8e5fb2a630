import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { buildMovementLibrary } from '../movementLibrary';
import { searchMovements } from '../searchMovements';

const library = buildMovementLibrary([
  buildCustomMovementRecord({ id: 'french', name: 'Développé couché' }),
  buildCustomMovementRecord({ id: 'russian', name: 'Жим лёжа' }),
]);
const movements = [...library.values()];

describe('searchMovements', () => {
  it.each([
    ['press BENCH', 'bench-press'],
    ['ben', 'bench-press'],
    ['barbell bench', 'bench-press'],
    ['rdl', 'romanian-deadlift'],
    ['ohp', 'overhead-press'],
    ['db incline press', 'incline-dumbbell-press'],
    ['squats', 'back-squat'],
    ['pullups', 'pull-up'],
    ['pullu', 'pull-up'],
    ['lat pull-down', 'lat-pulldown'],
    ['cable flies', 'cable-fly'],
    ['farmers', 'farmers-carry'],
    ['hamstrings machine', 'lying-leg-curl'],
    ['delts kb', 'kettlebell-press'],
    ['developpe', 'french'],
    ['жим', 'russian'],
  ])('ranks the best match of "%s" first', (query, expectedId) => {
    expect(searchMovements(movements, query)[0].id).toBe(expectedId);
  });

  it.each(['bench xyz', 'constructor', '*'])('finds nothing for "%s"', query => {
    expect(searchMovements(movements, query)).toEqual([]);
  });

  it('ranks a preferred movement before shorter names', () => {
    const isPreferred = ({ id }) => id === 'incline-dumbbell-press';

    expect(searchMovements(movements, 'press', isPreferred)[0].id).toBe('incline-dumbbell-press');
  });

  it('returns every movement for a blank query', () => {
    expect(searchMovements(movements, ' ')).toEqual(movements);
  });
});
