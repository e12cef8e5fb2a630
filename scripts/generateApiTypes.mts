/** Writes the app's API types from the server's OpenAPI file. */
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
