import { uniq } from 'es-toolkit';
import { normalizeWords, singularizeWord } from '../../utils/words';

const STOP_WORDS = new Set(['and', 'flat', 'on', 'resistance', 'the', 'with']);

/** The canonical words of singular abbreviations and alternative spellings. */
const EXPANSIONS = new Map(
  Object.entries({
    bb: 'barbell',
    bss: 'bulgarian split squat',
    bw: 'bodyweight',
    calve: 'calf',
    chinup: 'chin up',
    db: 'dumbbell',
    deadlift: 'dead lift',
    dl: 'dead lift',
    dumbell: 'dumbbell',
    ext: 'extension',
    ez: 'ez bar',
    ezbar: 'ez bar',
    facepull: 'face pull',
    flye: 'fly',
    kb: 'kettlebell',
    kickback: 'kick back',
    ohp: 'overhead press',
    one: 'single',
    pulldown: 'pull down',
    pullup: 'pull up',
    pushdown: 'push down',
    pushup: 'push up',
    rdl: 'romanian dead lift',
    situp: 'sit up',
    skullcrusher: 'skull crusher',
    sldl: 'stiff leg dead lift',
    smith: 'smith machine',
    stepup: 'step up',
    tbar: 't bar',
  }),
);

/** Splits `text` into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeWords(text).filter(word => !STOP_WORDS.has(word));
}

/** Converts a word from `splitWords` to its canonical tokens: `pullups` to `pull` and `up`. */
export function tokenizeWord(word: string): string[] {
  const singular = singularizeWord(word);
  return (EXPANSIONS.get(singular) ?? singular).split(' ');
}

/** Builds a key that is equal for names that differ only in spelling or word order. */
export function buildNameKey(name: string): string {
  const tokens = splitWords(name)
    .flatMap(tokenizeWord)
    .join(' ')
    // "Low to high" and "high to low" are different lifts, so the phrase stays one token.
    .replaceAll(' to ', '-to-')
    .split(' ');
  return uniq(tokens).sort().join(' ');
}
