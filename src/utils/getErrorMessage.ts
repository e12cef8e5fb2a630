/** Returns the message of a thrown value, including an error that was serialized to an object. */
export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}
