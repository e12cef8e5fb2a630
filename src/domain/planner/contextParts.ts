import { z } from 'zod';

export const contextPartSchema = z.enum(['profile', 'schedule', 'equipment', 'lifts', 'setbacks']);

/** A part of the training context that the lifter can leave out. `setbacks` is stalls and missed days. */
export type ContextPart = z.infer<typeof contextPartSchema>;
