/** Bundles the app for both phones, compiles it with hermesc and checks that it has no stand-ins. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
/** hermes-compiler's only Linux binary is for x86-64. */
const HAS_HERMESC = process.platform === 'darwin' || process.arch === 'x64';
const DEVELOPMENT_SOURCE = /^(bench|cli|dev|e2e|test)\/|^src\/.*__tests__/;

interface IndexSourceMap {
  sections: Array<{ map: { sources: string[] } }>;
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: 'inherit' });
}

function assertNoDevelopmentSource(sourceMapPath: string): void {
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentSources.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // A stale cache silently drops worklets.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoDevelopmentSource(`${bundlePath}.map`);
  if (HAS_HERMESC) {
    const bytecodePath = `${bundlePath}.hbc`;
    runCommand(HERMESC_PATH, ['-O0', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  } else {
    console.warn(`Skipped hermesc for ${bundlePath}: no binary for process.arch ${process.arch}`);
  }
}
