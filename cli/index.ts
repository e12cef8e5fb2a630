import { runCli } from './runCli';

// Unlike `process.stdout.write`, the console ignores a pipe that its reader has closed.
void runCli(process.argv.slice(2), {
  writeOut: text => console.log(text.trimEnd()),
  writeErr: text => console.error(text.trimEnd()),
}).then(exitCode => {
  process.exitCode = exitCode;
});
