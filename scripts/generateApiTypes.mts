/** Writes the app's API types, coach prompt and output schema from the server's OpenAPI file. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';

const OUTPUT_DIRECTORY = 'src/services/api';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const openApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/schema.generated.ts`,
  HEADER + astToString(await generateTypes(openApiDocument)),
);
writeFileSync(
  `${OUTPUT_DIRECTORY}/coachPrompt.generated.ts`,
  `${HEADER}export const COACH_PROMPT = ${JSON.stringify(openApiDocument['x-coach-prompt'])};

export const PLAN_OUTPUT_SCHEMA = ${JSON.stringify(openApiDocument['x-plan-output-schema'], null, 2)};
`,
);
