const REPOSITORY_PATH = '/path/to/ironsage';
const LOG_FILE_PATH = '/path/to/backup.json';

/** Lists the npm arguments that run `command` from any working directory. */
function listNpmArguments(command: string): string[] {
  return [
    '--prefix',
    REPOSITORY_PATH,
    'run',
    '-s',
    'cli',
    '--',
    command,
    '--log-file',
    LOG_FILE_PATH,
  ];
}

export const CLI_COMMAND = ['npm', ...listNpmArguments('summary')].join(' ');

export const MCP_CONFIGURATION = JSON.stringify(
  { mcpServers: { ironsage: { command: 'npm', args: listNpmArguments('mcp') } } },
  null,
  2,
);
