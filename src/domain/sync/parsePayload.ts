import { attempt } from 'es-toolkit';
import type { ZodType } from 'zod';

/** Returns null when `payload` is not JSON that matches `schema`. */
export function parsePayload<T>(schema: ZodType<T>, payload: string): T | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(payload)));
  return value;
}
