import { formatNumber } from '../../utils/formatNumber';

export const MAX_REQUEST_LENGTH = 2000;

/** Returns what to tell the lifter when `text` cannot be sent, and otherwise null. */
export function getRequestTextError(text: string): string | null {
  return text.length > MAX_REQUEST_LENGTH
    ? `Use at most ${formatNumber(MAX_REQUEST_LENGTH)} characters. This has ${formatNumber(text.length)}.`
    : null;
}

/** Appends `phrase` to `text` as a sentence, unless `text` already has it. */
export function appendSentence(text: string, phrase: string): string {
  if (text.includes(phrase)) {
    return text;
  }
  return `${text.trim().replace(/[^.,;:!?]$/, '$&.')} ${phrase}.`.trim();
}
