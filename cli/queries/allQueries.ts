import { exerciseQuery } from './exerciseQuery';
import { foodQuery } from './foodQuery';
import type { Query } from './Query';
import { recordsQuery } from './recordsQuery';
import { sessionsQuery } from './sessionsQuery';
import { summaryQuery } from './summaryQuery';
import { targetsQuery } from './targetsQuery';
import { volumeQuery } from './volumeQuery';

export const ALL_QUERIES: Query[] = [
  summaryQuery,
  sessionsQuery,
  exerciseQuery,
  recordsQuery,
  targetsQuery,
  volumeQuery,
  foodQuery,
];
