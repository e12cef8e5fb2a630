import { z } from 'zod';

export const reasonSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('firstSession') }),
]);

/** Why a target is what it is: a code with parameters, formatted on display. */
export type Reason = z.infer<typeof reasonSchema>;
