export const DECIMAL_KEY = '.';
export const DELETE_KEY = 'delete';

const MAX_TEXT_LENGTH = 7;

/** Returns `text` after `key`, which is a digit, `DECIMAL_KEY` or `DELETE_KEY`. */
export function applyKey(text: string, key: string): string {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  if (text.length >= MAX_TEXT_LENGTH) {
    return text;
  }
  if (key === DECIMAL_KEY) {
    return text.includes(DECIMAL_KEY) ? text : `${text || '0'}${DECIMAL_KEY}`;
  }
  return text === '0' ? key : text + key;
}
