import { buildStrongCsv } from '../../../../test/support/store/transfer';
import { parseLogFile } from '../parseLogFile';
import { listUnknownMarkers } from '../setMarkers';

/** Builds a workout from each of `workouts`, written as `marker:weight` for each set. */
function buildMarkedCsv(workouts, exercise) {
  return buildStrongCsv(
    ...workouts.flatMap((sets, index) =>
      sets.split(' ').map(set => {
        const [order, weight] = set.split(':');
        return { date: `2026-06-0${index + 1}`, exercise, order, weight };
      }),
    ),
  );
}

async function parseMarkers(text) {
  const { workouts } = (await parseLogFile(text)).history;
  return {
    kinds: workouts.map(({ exercises }) => exercises[0].sets.map(set => set.kind).join(' ')),
    unknownMarkers: listUnknownMarkers(workouts).map(({ marker }) => marker),
  };
}

it.each([
  ['Set Order', 'W'],
  ['Set Order', 'w1'],
  ['Set Order', 'WARM_UP'],
  ['Reihenfolge festlegen', 'W'],
  ['Orden de la serie', 'P'],
  ['Ordem da série', 'A'],
])('knows the warm-up marker under the header "%s": %s', async (header, marker) => {
  const text = buildMarkedCsv([`${marker}:60 1:60 F:60 D:60`]).replace('Set Order', header);
  expect(await parseMarkers(text)).toEqual({
    kinds: ['warmup working working drop'],
    unknownMarkers: [],
  });
});

it.each(['A', 'P', 'É', 'Р', '热身'])('reports %s as unknown in an English file', async marker => {
  const { unknownMarkers } = await parseMarkers(buildMarkedCsv([`${marker}:20 1:60`]));
  expect(unknownMarkers).toEqual([marker]);
});

it('reports the cases and Unicode forms of a letter as one marker', async () => {
  const { unknownMarkers } = await parseMarkers(buildMarkedCsv(['é:20 E\u0301:40 É2:50 1:60']));
  expect(unknownMarkers).toEqual(['É']);
});

it.each([
  ['R:20 R:40 1:60', 'warmup warmup working'],
  ['1:60 S:45 S:30', 'working drop drop'],
  ['1:60 C:60', 'working working'],
  ['C:60 1:50', 'working working'],
  ['R:20 C:60 S:40', 'warmup working drop'],
  ['Set1:20 Set2:40 Set3:60', 'working working working'],
  ['VRAI:20 FAUX:50 FAUX:60', 'warmup working working'],
  ['R:0 1:0', 'working working'],
  ['É:20 É:30 É:40 1:60 É:60', 'warmup warmup warmup working working'],
])('infers the kinds of the sets %s as %s', async (sets, expectedKinds) => {
  expect((await parseMarkers(buildMarkedCsv([sets]))).kinds).toEqual([expectedKinds]);
});

it('gives every set of a marker the kind that most of them suggest', async () => {
  const { kinds } = await parseMarkers(buildMarkedCsv(['R:20 R:40 1:60', 'R:20']));
  expect(kinds[1]).toBe('warmup');
});

it('infers only warm-ups when the sets of a marker disagree', async () => {
  const { kinds } = await parseMarkers(buildMarkedCsv(['X:20 1:60 X:60 X:40']));
  expect(kinds).toEqual(['warmup working working working']);
});

it('infers a warm-up from more assistance', async () => {
  const { kinds } = await parseMarkers(buildMarkedCsv(['R:40 1:15'], 'Pull Up (Assisted)'));
  expect(kinds).toEqual(['warmup working']);
});

it('does not report the label of a rest row as a marker', async () => {
  const restRow = { order: 'Minuteur de repos', weight: 0, reps: 0, seconds: 90 };
  expect((await parseMarkers(buildStrongCsv({}, restRow))).unknownMarkers).toEqual([]);
});

it('refuses a file with more than ten unknown markers', async () => {
  const text = buildStrongCsv(...[...'GHIJKLMNOPQ'].map(order => ({ order })));
  expect((await parseLogFile(text)).message).toContain('other text, such as “Q”');
});
