import { sortBy } from 'es-toolkit';
import { normalizeWords, singularizeWord } from '../../utils/words';

interface SearchableFood {
  name: string;
  brand?: string | null;
}

/** Also gives `yoghurt` and `yogurt` one spelling. */
function normalizeFoodWords(text: string): string[] {
  return normalizeWords(text).map(word => word.replace('yogh', 'yog'));
}

/**
 * Returns the `foods` in whose name or brand every word of `query` starts a word. Whole words rank
 * first, then names that start with the query, then input order. A blank `query` matches all.
 */
export function searchFoods<T extends SearchableFood>(foods: readonly T[], query: string): T[] {
  const queryWords = normalizeFoodWords(query);
  const matches = foods.flatMap(food => {
    const words = normalizeFoodWords(`${food.name} ${food.brand ?? ''}`);
    const singularWords = words.map(singularizeWord);
    const prefixes = queryWords.filter(word => !singularWords.includes(singularizeWord(word)));
    if (!prefixes.every(prefix => words.some(word => word.startsWith(prefix)))) {
      return [];
    }
    const isLeadingMatch = singularWords[0]?.startsWith(singularizeWord(queryWords[0] ?? ''));
    return { food, prefixCount: prefixes.length, positionRank: isLeadingMatch ? 0 : 1 };
  });
  return sortBy(matches, ['prefixCount', 'positionRank']).map(match => match.food);
}
