import { groupBy, sumBy } from 'es-toolkit';
import { getWeekStart } from '../../src/domain/calendar/localDate';
import { muscleGroupSchema } from '../../src/domain/movement/movement';
import { MUSCLE_GROUP_LABELS } from '../../src/domain/movement/movementLabels';
import { countMuscleSets } from '../../src/domain/statistics/muscleSets';
import { getSessionTotals } from '../../src/domain/statistics/sessionDigest';
import { formatTable } from '../formatTable';
import { filterByDate, listSchema, selectPage } from './filters';
import { toVolumeNumber } from './measures';
import type { Query } from './Query';

const MUSCLE_GROUPS = muscleGroupSchema.options;

export const volumeQuery: Query<typeof listSchema> = {
  command: 'volume',
  toolName: 'list_weekly_volume',
  description:
    'List the volume and the sets per muscle group of each trained week, newest first. Weeks start on Monday; warm-ups do not count.',
  inputSchema: listSchema,
  run(log, input) {
    const unit = log.preferences.units;
    const matches = Object.entries(
      groupBy(filterByDate(log.sessions, input), session => getWeekStart(session.date)),
    ).reverse();
    const weeks = selectPage(matches, input).map(([weekStart, sessions]) => {
      const totals = sessions.map(getSessionTotals);
      const volume = sumBy(totals, total => total.volume);
      const { groups } = countMuscleSets(totals, log.library);
      return {
        weekStart,
        workoutCount: sessions.length,
        setCount: sumBy(totals, total => total.setCount),
        volume: toVolumeNumber(volume, unit),
        setsByMuscleGroup: Object.fromEntries(
          groups.map(group => [group.muscleGroup, group.setCount]),
        ),
      };
    });
    const groupLabels = MUSCLE_GROUPS.map(group => MUSCLE_GROUP_LABELS[group]);
    return {
      data: { unit, totalCount: matches.length, weeks },
      formatText: () =>
        formatTable(
          ['Week of', 'Workouts', 'Sets', `Volume (${unit})`, ...groupLabels],
          weeks.map(week => [
            week.weekStart,
            week.workoutCount,
            week.setCount,
            week.volume,
            ...MUSCLE_GROUPS.map(group => week.setsByMuscleGroup[group] ?? 0),
          ]),
          matches.length,
        ),
    };
  },
};
