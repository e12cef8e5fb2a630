import { LIFT_VOCABULARY } from '../../data/liftVocabulary';
import type { Equipment, MuscleGroup } from '../movement/movement';
import { splitWords, tokenizeWord } from '../movement/nameTokens';

const ENGLISH_BY_PHRASE = new Map(
  Object.entries(LIFT_VOCABULARY).flatMap(([english, phrases]) =>
    phrases.split(', ').map(phrase => [phrase, english] as const),
  ),
);

/** Longer phrases come first, so that "barra fixa" is not read as "barra". */
const PHRASE_PATTERN = new RegExp(
  `\\b(${[...ENGLISH_BY_PHRASE.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);

const NAMED_EQUIPMENT: Equipment[] = [
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'band',
  'barbell',
];

const MUSCLE_GROUPS_BY_CATEGORY = new Map<string, MuscleGroup>([
  ['abs', 'core'],
  ['back', 'back'],
  ['biceps', 'arms'],
  ['calves', 'legs'],
  ['chest', 'chest'],
  ['deltoids', 'shoulders'],
  ['forearms', 'arms'],
  ['gluteals', 'legs'],
  ['hamstrings', 'legs'],
  ['lat', 'back'],
  ['lats', 'back'],
  ['legs', 'legs'],
  ['pectorals', 'chest'],
  ['quadriceps', 'legs'],
  ['shoulders', 'shoulders'],
  ['trapezius', 'back'],
  ['triceps', 'arms'],
]);

/** Replaces the known foreign words of `name` with English ones, and lowercases the rest. */
export function translateLiftName(name: string): string {
  return splitWords(name.normalize('NFKC'))
    .join(' ')
    .replace(PHRASE_PATTERN, phrase => ENGLISH_BY_PHRASE.get(phrase) ?? phrase);
}

export function isAssistedName(name: string): boolean {
  return /\bassisted\b/.test(translateLiftName(name));
}

export function isWeightedName(name: string): boolean {
  return /\bweighted\b/.test(translateLiftName(name));
}

export function findNamedEquipment(name: string): Equipment | undefined {
  const tokens = splitWords(translateLiftName(name)).flatMap(tokenizeWord);
  return NAMED_EQUIPMENT.find(equipment => tokens.includes(equipment));
}

/** Maps one of FitNotes' default categories to a muscle group. */
export function findCategoryMuscleGroup(category: string): MuscleGroup | null {
  return MUSCLE_GROUPS_BY_CATEGORY.get(category.toLowerCase()) ?? null;
}
