import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCli } from '../../cli/runCli';

export const TEMPORARY_DIRECTORY = mkdtempSync(join(tmpdir(), 'ironsage-cli-'));

afterAll(() => rmSync(TEMPORARY_DIRECTORY, { recursive: true }));

export function writeLogFile(name, content) {
  const path = join(TEMPORARY_DIRECTORY, name);
  writeFileSync(path, content);
  return path;
}

export async function runCommand(...args) {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runCli(args, {
    writeOut: text => (output.stdout += text),
    writeErr: text => (output.stderr += text),
  });
  return { ...output, exitCode };
}

export async function queryLog(path, ...args) {
  return JSON.parse((await runCommand(...args, '--log-file', path, '--json')).stdout);
}
