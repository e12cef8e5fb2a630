import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const INSTALL_SERVER_PACKAGES =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

const processes = [
  { name: 'preview', port: 5173, command: 'npm run --silent preview' },
  { name: 'metro', port: 8081, command: 'npm run --silent start -- --no-interactive' },
  { name: 'planner', port: 5056, command: 'tsx dev/planner/startFakePlannerServer.ts' },
];

if (existsSync('server/.venv/bin/flask')) {
  processes.push({ name: 'server', port: 5055, command: 'cd server && .venv/bin/python -m dev' });
} else {
  console.warn(`The server's packages are missing. Install them: ${INSTALL_SERVER_PACKAGES}`);
}

for (const { name, port } of processes) {
  console.log(`${name.padEnd(8)} http://127.0.0.1:${port}`);
}

// One process that exits leaves the others running, so the app works without the server.
concurrently(processes, { prefix: 'name' }).result.catch(() => {
  process.exitCode = 1;
});
