// Separators are listed, and letters are not, so that names in any script keep their words.
const SEPARATOR_PATTERN = /[\s\-–—_/\\()[\],.:;!?"“”&]+/;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;

/** Splits `text` into lowercase words without accents or punctuation. */
export function normalizeWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

/** Removes the English plural ending from a lowercase `word`. */
export function singularizeWord(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/(ss|ch|ato|go)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}
