import { z } from 'zod';
import { timestampSchema } from '../record/storedRecord';

export const transmissionSchema = z.object({ sentAt: timestampSchema, host: z.string() });

/** When data left the phone, and the host that it was addressed to. */
export type Transmission = z.infer<typeof transmissionSchema>;

/** Returns the lowercase host and port of `url`. React Native's `URL` keeps the typed case. */
export function getUrlHost(url: string): string {
  const [, , host = ''] = url.split('/');
  return host.toLowerCase();
}

export function createTransmission(url: string, sentAt: number): Transmission {
  return { sentAt, host: getUrlHost(url) };
}
