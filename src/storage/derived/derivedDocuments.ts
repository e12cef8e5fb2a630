import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import type { LocalMonth } from '../../domain/calendar/localDate';
import {
  EMPTY_TRAINING_SUMMARY,
  type TrainingSummary,
} from '../../domain/statistics/trainingSummary';
import { defineDocument, type StoredDocument } from '../database/document';

// Derived values are computed from validated records, so a read checks only their outer shape.
const trainingSummarySchema = z.object({
  workoutDatesByMonth: z.custom<TrainingSummary['workoutDatesByMonth']>(isPlainObject),
  recentSessions: z.custom<TrainingSummary['recentSessions']>(Array.isArray),
  movements: z.custom<TrainingSummary['movements']>(isPlainObject),
  exerciseResults: z.custom<TrainingSummary['exerciseResults']>(isPlainObject),
});

export const trainingSummaryDocument: StoredDocument<TrainingSummary> = {
  ...defineDocument('trainingSummary', trainingSummarySchema, EMPTY_TRAINING_SUMMARY),
  isDerived: true,
};

/** The month whose key holds each session or its tombstone. */
export const sessionMonthsDocument: StoredDocument<Record<string, LocalMonth>> = {
  ...defineDocument('sessionMonths', z.custom<Record<string, LocalMonth>>(isPlainObject), {}),
  isDerived: true,
};
