import type { ImportSource } from '../importedHistory';

/** The normalized headers of each field, in English, German, French, Spanish and Portuguese. */
const FIELD_PATTERNS = {
  workoutNumber: /^workout$/,
  date: /^(date|starttime|datum|fecha|data)$/,
  endDate: /^endtime$/,
  workoutName: /^(workoutname|title|nomdelentraînement|nombredeentrenamiento|nomedotreino)$/,
  duration: /^((workout)?duration(sec)?|dauer|durée|duración|duração)$/,
  exercise:
    /^(exercise(name|title)?|namederübung|nomdelexercice|nombredelejercicio|nomedoexercício)$/,
  equipment: /^equipment$/,
  category: /^categor(y|ies)$/,
  supersetId: /^superset(id)?$/,
  setOrder: /^(setorder|reihenfolgefestlegen|ordredelasérie|ordendelaserie|ordemdasérie)$/,
  setType: /^settype$/,
  isWarmup: /^iswarmup$/,
  status: /^status$/,
  weight: /^(weight|gewicht|poids|peso|(weight|gewicht|poids|peso)?(kg|lb)s?)$/,
  weightUnit: /^weightunit$/,
  reps: /^(reps?|wiederh|réps)$/,
  seconds: /^(seconds|durationseconds|time|sekunden|secondes|segundos)$/,
  distance: /^(distance(km|m|meters|mi|miles)?|km|mi|entfernung|dist[aâ]ncia)$/,
  distanceUnit: /^distanceunit$/,
  rpe: /^rpe$/,
  note: /^(notes?|exercisenotes|comment|notizen|notas)$/,
  workoutNote:
    /^(workoutnotes?|description|workoutnotizen|notesdentraînement|notasdelentrenamiento|notasdotreino)$/,
};

export type Field = keyof typeof FIELD_PATTERNS;

const FIELDS = Object.keys(FIELD_PATTERNS) as Field[];

const STRONG_HEADERS = { date: 'Date', exercise: 'Exercise Name', weight: 'Weight', reps: 'Reps' };

/** The columns that each source needs, under the headers that it writes. */
export const REQUIRED_HEADERS: Record<ImportSource, Partial<Record<Field, string>>> = {
  Strong: { ...STRONG_HEADERS, setOrder: 'Set Order' },
  Hevy: { date: 'start_time', exercise: 'exercise_title', weight: 'weight_kg', reps: 'reps' },
  FitNotes: { ...STRONG_HEADERS, exercise: 'Exercise', category: 'Category' },
  Ironsage: { ...STRONG_HEADERS, setOrder: 'Set Order', setType: 'Set Type' },
};

/** The column orders of Strong's versions, which its translated headers keep. */
export const STRONG_FIELD_ORDERS = [
  'date workoutName duration exercise setOrder weight reps distance seconds note workoutNote rpe',
  'date workoutName duration exercise setOrder weight reps distance seconds rpe',
  'date workoutName exercise setOrder weight reps distance seconds note workoutNote rpe',
  'date workoutName exercise setOrder weight reps distance seconds note workoutNote',
  'date workoutName exercise setOrder weight reps distance seconds note',
  'date workoutName exercise setOrder weight weightUnit reps rpe distance distanceUnit seconds note workoutNote duration',
  'workoutNumber date workoutName duration exercise setOrder weight reps rpe distance seconds note workoutNote',
].map(order => order.split(' ') as Field[]);

export function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.:#*"'’()[\]]/g, '');
}

function findField(header: string): Field | undefined {
  const normalizedHeader = normalizeHeader(header);
  return FIELDS.find(field => FIELD_PATTERNS[field].test(normalizedHeader));
}

/** FitNotes for iOS heads the workout name `Name`, which yields to a more specific header. */
export function findFields(headers: string[]): Array<Field | undefined> {
  const fields = headers.map(findField);
  const nameField = fields.includes('workoutName') ? undefined : 'workoutName';
  return headers.map((header, index) =>
    normalizeHeader(header) === 'name' ? nameField : fields[index],
  );
}
