import { memoize, sortBy } from 'es-toolkit';
import { normalizeWords, singularizeWord } from '../../utils/words';

interface SearchableFood {
  name: string;
  brand?: string | null;
}

/** Also gives `yoghurt` and `yogurt` one spelling. */
function normalizeFoodWords(text: string): string[] {
  return normalizeWords(text).map(word => word.replace('yogh', 'yog'));
}

// Every keystroke searches the same few hundred names.
const indexName = memoize((name: string): { words: string[]; singularWords: string[] } => {
  const words = normalizeFoodWords(name);
  return { words, singularWords: words.map(singularizeWord) };
});

/**
 * Returns the `foods` in whose name or brand every word of `query` starts a word. Whole words rank
 * first, then names that start with the query, then input order. A blank `query` matches all.
 */
export function searchFoods<T extends SearchableFood>(foods: readonly T[], query: string): T[] {
  const queryWords = normalizeFoodWords(query).map(text => ({
    text,
    singular: singularizeWord(text),
  }));
  const matches = foods.flatMap(food => {
    const { words, singularWords } = indexName(`${food.name} ${food.brand ?? ''}`);
    const prefixes = queryWords.filter(({ singular }) => !singularWords.includes(singular));
    if (!prefixes.every(({ text }) => words.some(word => word.startsWith(text)))) {
      return [];
    }
    const isLeadingMatch = singularWords[0]?.startsWith(queryWords[0]?.singular ?? '');
    return { food, prefixCount: prefixes.length, positionRank: isLeadingMatch ? 0 : 1 };
  });
  return sortBy(matches, ['prefixCount', 'positionRank']).map(match => match.food);
}
