import { findKey } from 'es-toolkit';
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

/** FitNotes' default categories, in lowercase. On iOS they name muscles. */
const CATEGORIES_BY_MUSCLE_GROUP: Record<MuscleGroup, string[]> = {
  chest: ['chest', 'pectorals'],
  back: ['back', 'back (lower)', 'lat', 'lats', 'trapezius', 'upper back'],
  shoulders: ['shoulders', 'deltoids'],
  arms: ['biceps', 'forearms', 'triceps'],
  legs: ['legs', 'calves', 'gluteals', 'hamstrings', 'quadriceps'],
  core: [
    'abs',
    'abdominals (lower)',
    'abdominals (upper)',
    'core',
    'obliques',
    'rectus abdominis',
    'transverse abdominis',
  ],
};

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
  return (
    findKey(CATEGORIES_BY_MUSCLE_GROUP, names => names.includes(category.toLowerCase())) ?? null
  );
}
