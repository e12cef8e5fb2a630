import { z } from 'zod';
import { PLANNER_OUTCOMES } from './fakePlannerServer';
import { listenFakePlanner } from './listenFakePlanner';

const PORT = 5056;

const outcome = z.enum(PLANNER_OUTCOMES).default('draft').parse(process.env.PLANNER_OUTCOME);
void listenFakePlanner(PORT, outcome).then(({ url }) =>
  console.log(`Fake planner (${outcome}): ${url}`),
);
