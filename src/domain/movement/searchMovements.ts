import { isSubset, memoize, sortBy, windowed } from 'es-toolkit';
import { MOVEMENT_CATALOG } from '../../data/movements/catalog';
import type { Movement, Muscle } from './movement';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS, MUSCLE_LABELS } from './movementLabels';
import { buildNameKey, splitWords, tokenizeWord } from './nameTokens';

interface IndexedText {
  key: string;
  terms: string[];
}

interface IndexedMovement {
  name: IndexedText;
  aliases: IndexedText[];
  /** The terms of the equipment, muscle group and primary muscles. */
  attributeTerms: string[];
}

const MUSCLE_ALIASES: Partial<Record<Muscle, string>> = {
  chest: 'pecs',
  upperBack: 'lats',
  shoulders: 'delts',
};

const indexText = memoize((text: string): IndexedText => {
  const words = splitWords(text);
  // Joined neighbours let the unfinished query `pullu` match "Pull-Up".
  const joinedWords = windowed(words, 2).map(pair => pair.join(''));
  return {
    key: buildNameKey(text),
    terms: [...words, ...words.flatMap(tokenizeWord), ...joinedWords],
  };
});

function indexMovement(movement: Movement): IndexedMovement {
  const attributeLabels = [
    EQUIPMENT_LABELS[movement.equipment],
    movement.muscleGroup ? MUSCLE_GROUP_LABELS[movement.muscleGroup] : '',
    ...movement.primaryMuscles.flatMap(muscle => [
      MUSCLE_LABELS[muscle],
      MUSCLE_ALIASES[muscle] ?? '',
    ]),
  ];
  return {
    name: indexText(movement.name),
    aliases: (MOVEMENT_CATALOG.get(movement.id)?.aliases ?? []).map(indexText),
    attributeTerms: attributeLabels.flatMap(label => indexText(label).terms),
  };
}

/** Creates the predicates under which a movement matches `query`, best match first. */
function createMatchers(query: string): ((movement: IndexedMovement) => boolean)[] {
  const queryKey = buildNameKey(query);
  const queryWords = splitWords(query).map(word => ({ word, tokens: tokenizeWord(word) }));
  const hasWholeWords = (terms: string[]): boolean =>
    queryWords.every(({ tokens }) => isSubset(terms, tokens));
  const hasPrefixes = (terms: string[]): boolean =>
    queryWords.every(
      ({ word, tokens }) => terms.some(term => term.startsWith(word)) || isSubset(terms, tokens),
    );
  return [
    ({ name }) => name.key === queryKey,
    ({ aliases }) => aliases.some(alias => alias.key === queryKey),
    ({ name }) => hasWholeWords(name.terms),
    ({ name }) => hasPrefixes(name.terms),
    ({ name, attributeTerms }) => hasPrefixes([...name.terms, ...attributeTerms]),
    ({ aliases, attributeTerms }) =>
      aliases.some(alias => hasPrefixes([...alias.terms, ...attributeTerms])),
  ];
}

/**
 * Returns the `movements` that match every word of `query`: best match first, then `isPreferred`,
 * then shortest name, then input order. A blank `query` returns them all in input order.
 */
export function searchMovements(
  movements: readonly Movement[],
  query: string,
  isPreferred?: (movement: Movement) => boolean,
): Movement[] {
  if (splitWords(query).length === 0) {
    return [...movements];
  }
  const matchers = createMatchers(query);
  const matches = movements.flatMap(movement => {
    const indexedMovement = indexMovement(movement);
    const rank = matchers.findIndex(isMatch => isMatch(indexedMovement));
    return rank === -1 ? [] : { movement, rank, wordCount: splitWords(movement.name).length };
  });
  return sortBy(matches, [
    'rank',
    ({ movement }) => (isPreferred?.(movement) ? 0 : 1),
    'wordCount',
  ]).map(match => match.movement);
}
