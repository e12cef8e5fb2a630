import { z } from 'zod';
import { timestampSchema } from '../record/storedRecord';

export const transmissionSchema = z.object({ sentAt: timestampSchema, host: z.string() });

/** When data left the phone, and the host that it was addressed to. */
export type Transmission = z.infer<typeof transmissionSchema>;

export function createTransmission(url: string, sentAt: number): Transmission {
  return { sentAt, host: new URL(url).host };
}
