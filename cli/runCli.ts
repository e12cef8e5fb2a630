import { resolve } from 'node:path';
import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { version } from '../package.json';
import { toLocalDate } from '../src/domain/calendar/localDate';
import type { ImportOptions } from '../src/domain/import/importedHistory';
import { weightUnitSchema } from '../src/domain/weight/weight';
import { escapeControlCharacters } from './formatTable';
import { createLogLoader, type LoadLog } from './loadLog';
import { parseMarkerOption, type KindsByMarker } from './markerOption';
import { ALL_QUERIES } from './queries/allQueries';
import type { Query } from './queries/Query';
import { UsageError } from './UsageError';

interface Output {
  writeOut(text: string): void;
  writeErr(text: string): void;
}

interface GlobalOptions extends ImportOptions {
  logFile?: string;
  setMarker?: KindsByMarker;
  json?: boolean;
}

function openLog(program: Command): LoadLog {
  const options = program.opts<GlobalOptions>();
  // Commander's `requiredOption` would report this in place of a mistyped command.
  if (!options.logFile) {
    throw new UsageError('Pass --log-file with the path of a backup or a CSV.');
  }
  // `npm run` moves to the package's directory and keeps the caller's in INIT_CWD.
  return createLogLoader(resolve(process.env.INIT_CWD ?? '.', options.logFile), {
    ...options,
    kindsByMarker: options.setMarker,
  });
}

function parseValue(schema: z.core.$ZodType, text: string): unknown {
  const result = z.safeParse(schema, schema instanceof z.ZodNumber ? Number(text) : text);
  if (!result.success) {
    throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join('; '));
  }
  return result.data;
}

function addQueryCommand(program: Command, query: Query, output: Output): void {
  const command = program
    .command(query.command)
    .summary(query.description.replace(/\. .*/, '.'))
    .description(query.description);
  for (const [name, schema] of Object.entries<z.ZodType>(query.inputSchema.shape)) {
    const description = schema.description ?? '';
    if (schema instanceof z.ZodOptional) {
      const placeholder = schema.unwrap() instanceof z.ZodNumber ? 'count' : 'date';
      command.option(`--${name} <${placeholder}>`, description, text =>
        parseValue(schema.unwrap(), text),
      );
    } else {
      // Variadic, so that a name of several words needs no quotes.
      command.argument(`<${name}...>`, description, (word, earlierWords) =>
        parseValue(schema, `${earlierWords ?? ''} ${word}`),
      );
    }
  }
  command.action(async () => {
    const input = { ...command.opts() };
    command.registeredArguments.forEach((argument, index) => {
      input[argument.name()] = command.processedArgs[index];
    });
    const loadLog = openLog(program);
    const log = await loadLog();
    const { warnings } = log;
    for (const warning of warnings) {
      output.writeErr(`warning: ${escapeControlCharacters(warning)}\n`);
    }
    const { data, formatText } = query.run(log, input, toLocalDate(Date.now()));
    const text = program.opts<GlobalOptions>().json
      ? JSON.stringify({ ...data, warnings }, null, 2)
      : formatText();
    output.writeOut(`${text}\n`);
  });
}

function createProgram(output: Output): Command {
  const program = new Command('npm run -s cli --')
    .description('Query an Ironsage backup, or a CSV from Strong, Hevy or FitNotes. Read-only.')
    .version(version)
    .option('--log-file <file>', 'The backup or CSV to read (required)')
    .addOption(
      new Option('--unit <unit>', 'Weight unit of a file that states none').choices(
        weightUnitSchema.options,
      ),
    )
    .addOption(
      new Option('--date-order <order>', 'Order of dates such as 03/06/2026').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option(
      '--set-marker <marker=kind>',
      'Meaning of an unknown set marker: warmup, drop or working (repeatable)',
      parseMarkerOption,
    )
    .option('--json', 'Print JSON instead of a table')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput(output)
    .exitOverride();
  ALL_QUERIES.forEach(query => addQueryCommand(program, query, output));
  program
    .command('mcp')
    .description('Serve these queries as MCP tools over stdio.')
    .action(async () => {
      // Loaded on demand, so that the other commands start without the SDK.
      const { serveMcp } = await import('./mcpServer');
      await serveMcp(openLog(program));
    });
  return program;
}

/** Runs the command in `args` and returns the exit code. */
export async function runCli(args: string[], output: Output): Promise<number> {
  try {
    await createProgram(output).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof UsageError) {
      output.writeErr(`error: ${escapeControlCharacters(error.message)}\n`);
      return 1;
    }
    throw error;
  }
}
