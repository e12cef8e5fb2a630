import { z } from 'zod';
import { formatNumber } from '../../utils/formatNumber';
import type { LocalDate } from '../calendar/localDate';
import { createPastDateSchema } from '../history/sessionDetails';
import type { WeightUnit } from '../weight/weight';
import { parseWeightInput } from '../weight/weightInput';
import type { BodyWeight } from './bodyWeight';

interface BodyWeightFields {
  weight: string;
  date: LocalDate;
}

export type BodyWeightValues = Pick<BodyWeight, 'weight' | 'date'>;

const LIMITS: Record<WeightUnit, { min: number; max: number }> = {
  kg: { min: 20, max: 500 },
  lb: { min: 44, max: 1100 },
};

export function createBodyWeightFormSchema(
  unit: WeightUnit,
  today: LocalDate,
  storedDate?: LocalDate,
): z.ZodType<BodyWeightValues, BodyWeightFields> {
  const { min, max } = LIMITS[unit];
  return z.object({
    date: createPastDateSchema(today, storedDate),
    weight: z.string().transform((text, context) => {
      const input = parseWeightInput(text, unit);
      if (
        input.status === 'valid' &&
        Number(input.weight.value) >= min &&
        Number(input.weight.value) <= max
      ) {
        return input.weight;
      }
      context.addIssue(
        `Enter a weight from ${min} to ${formatNumber(max)} ${unit}, such as ${unit === 'kg' ? 78.4 : 172.5}.`,
      );
      return z.NEVER;
    }),
  });
}
