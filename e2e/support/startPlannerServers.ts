import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { listenFakePlanner } from '../../dev/planner/listenFakePlanner';

/** Starts the fake model provider and the Flask dev server, each on a free loopback port. */
export async function startPlannerServers() {
  const provider = await listenFakePlanner(0, 'draft');
  const server = spawn('.venv/bin/python', ['-m', 'dev', '--temporary-database'], {
    cwd: 'server',
    env: {
      ...process.env,
      PORT: '0',
      PROVIDER_BASE_URL: `${provider.url}/v1`,
      PROVIDER_MODEL: 'fake-coach',
      PROVIDER_API_KEY: 'fake-key',
    },
  });
  let errorOutput = '';
  server.stderr.on('data', chunk => (errorOutput += chunk));
  server.on('error', error => (errorOutput += error.message));
  const serverClosed = new Promise(resolve => server.on('close', resolve));

  async function stopServers() {
    server.kill('SIGINT');
    provider.close();
    await serverClosed;
  }

  for await (const line of createInterface({ input: server.stdout })) {
    const apiPort = /^Ironsage server: .*:(\d+)$/.exec(line)?.[1];
    if (apiPort) {
      return { apiPort, stopServers };
    }
  }
  await stopServers();
  throw new Error(
    `The Flask server exited before it listened. See docs/server.md for its setup.\n${errorOutput}`,
  );
}
