import { readdirSync } from 'node:fs';
import {
  buildStrongCsv,
  readSample,
  SAMPLE_DIRECTORY,
} from '../../../../test/support/store/transfer';
import { setTimeZone } from '../../../../test/support/timeZone';
import { formatWeight } from '../../weight/formatWeight';
import { checkFileSize, parseLogFile } from '../parseLogFile';

const SAMPLES = readdirSync(SAMPLE_DIRECTORY).flatMap(name => /(.+)\.csv$/.exec(name)?.[1] ?? []);
const UNTYPED_SAMPLES = [
  'strong-ios-unit-header',
  'strong-android-mixed-units',
  'fitnotes-unquoted-comma',
  'fitnotes-ios-workouts',
];
const ITALIAN_HEADER =
  'Data,Allenamento,Durata,Esercizio,Serie,Peso,Rip.,Distanza,Secondi,Note,Note allenamento,RPE';

async function parseHistory(text, options = { unit: 'kg' }) {
  const { history } = await parseLogFile(text, options);
  const exercises = history.workouts.flatMap(workout => workout.exercises);
  return { ...history, exercises, sets: exercises.flatMap(exercise => exercise.sets) };
}

describe('samples', () => {
  it.each(SAMPLES)('reads the shared log from %s', async name => {
    const { source, workouts, exercises, sets, skippedRows } = await parseHistory(readSample(name));
    expect(name).toContain(source.toLowerCase());
    expect(workouts.map(workout => workout.date)).toEqual(['2026-06-03', '2026-07-04']);
    expect(exercises).toHaveLength(4);
    expect(sets.map(set => set.seconds ?? set.reps)).toEqual([10, 8, 7, 6, 5, 9, 60]);
    expect(sets[1].weight).toEqual({ value: '62.5', unit: 'kg' });
    expect(sets.map(set => set.kind).filter(kind => kind !== 'working')).toEqual(
      UNTYPED_SAMPLES.includes(name) ? [] : ['warmup', 'drop'],
    );
    expect(skippedRows).toEqual([]);
  });

  it('attaches a note row with a line break to its exercise', async () => {
    const { exercises } = await parseHistory(readSample('strong-android-numbered'));
    expect([...exercises[0].notes]).toEqual(['Pause on the chest;\nrack height 7']);
  });

  it('rounds converted pounds to three decimals that show as 35 lb', async () => {
    const { weight } = (await parseHistory(readSample('strong-android-numbered'))).sets[3];
    expect([formatWeight(weight), formatWeight(weight, 'lb')]).toEqual(['15.876 kg', '35 lb']);
  });

  it('prefers the unit of each row to the unit option', async () => {
    const { sets } = await parseHistory(readSample('strong-android-mixed-units'), { unit: 'lb' });
    expect(sets.slice(2, 4).map(set => set.weight.unit)).toEqual(['kg', 'lb']);
  });

  it('keeps a FitNotes name with an unquoted comma whole', async () => {
    const { exercises } = await parseHistory(readSample('fitnotes-unquoted-comma'));
    expect(exercises[2]).toMatchObject({ name: 'Squat, High Bar', category: 'Legs' });
  });

  it('reads each weight from whichever unit’s column is filled', async () => {
    const { sets } = await parseHistory(
      [
        'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps',
        '2026-06-03,Deadlift,Back,100,220.46,5',
        '2026-06-03,Deadlift,Back,,225,5',
      ].join('\n'),
    );
    expect(sets.map(set => formatWeight(set.weight))).toEqual(['100 kg', '225 lb']);
  });

  it('asks for the unit when the file states none', async () => {
    expect(await parseLogFile(readSample('strong-ios-french'))).toMatchObject({
      status: 'ambiguous',
      option: 'unit',
      lineNumber: 2,
    });
  });
});

describe('the workouts export of FitNotes for iOS', () => {
  const text = readSample('fitnotes-ios-workouts');

  it('reads the warm-up flag', async () => {
    const { sets } = await parseHistory(text.replace('false', 'true'));
    expect(sets.slice(0, 2)).toMatchObject([{ kind: 'warmup' }, { kind: 'working' }]);
  });

  it('skips a set that was not started', async () => {
    const { skippedRows } = await parseHistory(text.replace('Done', 'NotStarted'));
    expect(skippedRows).toEqual([{ lineNumber: 2, cause: 'Planned, but not done' }]);
  });

  it('adds the equipment to a name that states none', async () => {
    expect((await parseHistory(text)).exercises.map(exercise => exercise.name)).toEqual([
      'Bench Press (Barbell)',
      'Assisted Pull Up',
      'Barbell Squat',
      'Plank',
    ]);
  });

  it('takes the first muscle as the category', async () => {
    expect((await parseHistory(text)).exercises[0].category).toBe('Pectorals');
  });

  it('keeps a timed set whose flag a spreadsheet translated', async () => {
    const { sets } = await parseHistory(text.replaceAll('false', 'FALSCH'));
    expect(sets.at(-1).seconds).toBe(60);
  });

  it('dates a UTC time in the time zone of the device', async () => {
    setTimeZone('America/Los_Angeles');
    const { workouts } = await parseHistory(text.replaceAll('03T1', '03T0'));
    expect(workouts[0]).toMatchObject({ date: '2026-06-02', durationSec: 3900 });
  });
});

describe('a file saved by a spreadsheet', () => {
  const replaceDates = format => text => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, format);

  it.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['semicolons', text => text.replaceAll(',', ';')],
    ['tabs', text => text.replaceAll(',', '\t')],
    ['an uppercase header', text => text.replace(/.*/, header => header.toUpperCase())],
    ['a title row', text => `My training,,,,,,,,,,,\n\n${text}`],
    ['empty rows', text => text.replaceAll('\n', '\n,,,\n\n')],
    ['mixed line ends', text => text.replace('\n', '\r\n').replace(/8\.5\n/, '8.5\r')],
    ['spaces after separators', text => text.replaceAll('"', '').replaceAll(',', ', ')],
    ['each row in one cell', text => text.replace(/.+/g, row => `"${row.replaceAll('"', '""')}"`)],
    ['an added column', text => text.replace(/^(?=.)/gm, 'x,')],
    ['units in the weight cells', text => text.replaceAll('62.5', '62.5 kg')],
    ['a retyped workout name', text => text.replace(/"Upper"(?=.*Pull Up)/, 'upper.')],
    ['a header in an unknown language', text => text.replace(/.*/, ITALIAN_HEADER)],
    ['dotted dates', replaceDates('$3.$2.$1')],
    ['slashed ISO dates', replaceDates('$1/$2/$3')],
  ])('gives the same workouts with %s', async (_name, transform) => {
    for (const text of ['strong-ios-rest-rows', 'strong-ios-german'].map(readSample)) {
      expect(await parseHistory(transform(text))).toEqual(await parseHistory(text));
    }
  });

  it('ignores an added Name column before the workout name', async () => {
    const { workouts } = await parseHistory(
      'Name,Date,Workout Name,Exercise Name,Set Order,Weight,Reps\n' +
        'Sam,2026-06-03 18:00:00,Push,Bench Press,1,60,8',
    );
    expect(workouts[0].name).toBe('Push');
  });

  it('asks for the date order when every date reads both ways', async () => {
    expect(await parseLogFile(buildStrongCsv({ date: '03/06/2026 18:05' }))).toEqual({
      status: 'ambiguous',
      option: 'dateOrder',
      lineNumber: 2,
      example: '“03/06/2026 18:05”',
    });
  });

  it.each([
    ['the option', '7/4/26', { dateOrder: 'mdy' }],
    ['another date, despite the option', '7/24/26', { dateOrder: 'dmy' }],
  ])('takes the date order from %s', async (_name, date, options) => {
    const { workouts } = await parseHistory(buildStrongCsv({ date: '6/3/26' }, { date }), options);
    expect(workouts[0].date).toBe('2026-06-03');
  });

  it('reads day-first dates with two-digit years', async () => {
    const { workouts } = await parseHistory(
      buildStrongCsv({ date: '26/12/25' }, { date: '14/01/26' }),
    );
    expect(workouts.map(workout => workout.date)).toEqual(['2025-12-26', '2026-01-14']);
  });
});

describe('faulty rows', () => {
  it.each([
    [{ reps: 877777 }, '877,777 reps is over the limit of 1,000'],
    [{ reps: 7.5 }, '“7.5” isn’t a number of reps'],
    [{ reps: 0 }, 'No reps or time'],
    [{ reps: 0, distance: 5 }, 'Cardio with only a distance'],
    [{ reps: 0, seconds: 'long' }, '“long” isn’t the time of a set'],
    [{ weight: '#VALUE!' }, '“#VALUE!” isn’t a weight'],
    [{ weight: 6250 }, 'A weight of “6250” is over the limit of 1,000 kg'],
    [{ weight: '62,5' }, 'The row’s cells don’t line up with the columns'],
    [{ date: '2026-02-30' }, '“2026-02-30” isn’t a date'],
    [{ exercise: '' }, 'No exercise name'],
  ])('skips %j with its line and cause', async (row, cause) => {
    const { skippedRows, sets } = await parseHistory(buildStrongCsv({ note: '"a\nb"' }, row, {}));
    expect(skippedRows).toEqual([{ lineNumber: 4, cause }]);
    expect(sets).toHaveLength(2);
  });

  it('keeps the rows after a note with a stray quote', async () => {
    const { sets } = await parseHistory(
      buildStrongCsv({ note: '"box 12""' }, {}, { note: '"ok"' }),
    );
    expect(sets).toHaveLength(3);
  });

  it('restores an escaped line break in a note', async () => {
    const { exercises } = await parseHistory(buildStrongCsv({ note: 'Slow\\nPause' }));
    expect([...exercises[0].notes]).toEqual(['Slow\nPause']);
  });

  it('accepts a truncated emoji in a note', async () => {
    expect((await parseHistory(buildStrongCsv({ note: 'Easy\uFFFD' }))).sets).toHaveLength(1);
  });

  it('truncates a long name without splitting an emoji', async () => {
    const { workouts } = await parseHistory(buildStrongCsv({ workout: `${'a'.repeat(79)}🔥` }));
    expect(workouts[0].name).toBe('a'.repeat(79));
  });

  it('imports a 234-hour workout with no duration', async () => {
    const { workouts } = await parseHistory(buildStrongCsv({ duration: '234h 10m' }));
    expect(workouts[0].durationSec).toBeNull();
  });

  it('reads a negative weight as assistance', async () => {
    const { exercises } = await parseHistory(buildStrongCsv({ exercise: 'Pull Up', weight: -20 }));
    expect(exercises[0]).toMatchObject({
      name: 'Pull Up (Assisted)',
      sets: [{ weight: { value: '20' } }],
    });
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ' \n', 'empty'],
    ['a binary file', 'PK\u0003\u0004\0\0', 'UTF-8'],
    ['a word in another encoding', buildStrongCsv({ workout: 'Oberk\uFFFDrper' }), 'UTF-8'],
    [
      'dates that start with a two-digit year',
      buildStrongCsv({ date: '26/06/03' }, { date: '26/07/04' }),
      'four-digit years',
    ],
    ['a bank statement', 'Date,Payee,Amount\n2026-06-03,Gym,30', 'Exercise Name, Weight, Reps'],
    [
      'an export without reps',
      readSample('hevy-english').replace('"reps"', '"x"'),
      'columns: reps.',
    ],
    ['an export without rows', buildStrongCsv(), 'no sets'],
    ['other JSON', '{"name":"x"}', 'isn’t an Ironsage backup'],
    ['a truncated backup', '{"format":"ironsage-backup","vers', 'cut short'],
    ['a backup without records', '{"format":"ironsage-backup","version":1}', 'damaged: exportedAt'],
    ['a newer backup', '{"format":"ironsage-backup","version":2}', 'newer version'],
  ])('refuses %s with the cause', async (_name, text, cause) => {
    expect(await parseLogFile(text)).toEqual({
      status: 'refused',
      message: expect.stringContaining(cause),
    });
  });

  it('refuses a file only above 50 MB', () => {
    expect([50_000_000, 50_000_001].map(size => checkFileSize(size)?.status)).toEqual([
      undefined,
      'refused',
    ]);
  });
});

it('reports rising progress on a long file', async () => {
  const fractions = [];
  await parseLogFile(buildStrongCsv(...Array(5000).fill({})), {}, async fraction =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([expect.closeTo(0.4), expect.closeTo(0.8)]);
});
