import { formatWeekday } from '../../src/domain/calendar/formatDate';
import { sortByWeekday } from '../../src/domain/program/program';
import { explainReason } from '../../src/domain/progression/presentation/explainReason';
import { formatReason } from '../../src/domain/progression/presentation/formatReason';
import { formatTarget } from '../../src/domain/progression/presentation/formatTarget';
import { listDayTargets } from '../../src/domain/schedule/workoutTargets';
import { escapeControlCharacters, formatTable } from '../formatTable';
import { dateSchema, pageSchema, selectPage } from './filters';
import type { Query } from './Query';
import { resolveProgram } from './resolveProgram';

const inputSchema = pageSchema.extend({
  date: dateSchema.optional().describe('Date of the workout, as YYYY-MM-DD; today by default'),
});

export const targetsQuery: Query<typeof inputSchema> = {
  command: 'targets',
  toolName: 'list_targets',
  description:
    'List the next target of each exercise with its reason, for the active program or one built from the history.',
  inputSchema,
  run(log, input, today) {
    const date = input.date ?? today;
    const { program, context, isBuiltFromHistory } = resolveProgram(log, date);
    const matches = sortByWeekday(program.days).flatMap(day =>
      listDayTargets(context, day, date).map(({ name, plan }) => ({
        day: day.name,
        weekday: formatWeekday(day.weekday, 'weekday'),
        exercise: name,
        loadType: plan.prescription.loadType,
        setCount: plan.prescription.setCount,
        repMin: plan.prescription.repMin,
        repMax: plan.prescription.repMax,
        reps: plan.target.reps,
        weight: plan.target.weight && Number(plan.target.weight.value),
        unit: plan.prescription.unit,
        target: formatTarget(plan),
        reason: formatReason(plan).text,
        explanation: explainReason(plan).explanation,
      })),
    );
    const targets = selectPage(matches, input);

    function formatText(): string {
      const title = isBuiltFromHistory ? `${program.name} (built from the history)` : program.name;
      const table = formatTable(
        ['Weekday', 'Workout', 'Exercise', 'Target', 'Reason'],
        targets.map(row => [row.weekday, row.day, row.exercise, row.target, row.reason]),
        matches.length,
      );
      return `${escapeControlCharacters(title)}\n\n${table}`;
    }
    return {
      data: {
        program: program.name,
        isBuiltFromHistory,
        date,
        totalCount: matches.length,
        targets,
      },
      formatText,
    };
  },
};
