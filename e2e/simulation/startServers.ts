import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { API_PORT, API_URL } from '../support/addresses';
import { waitUntil } from './waitUntil';

const PYTHON_PATH = '.venv/bin/python';
const PROCESS_OPTIONS = { cwd: 'backend', stdio: 'inherit' } as const;

declare global {
  var serverProcesses: ChildProcess[];
}

/** Starts the API and the worker on an empty database. */
export default async function startServers(): Promise<void> {
  execFileSync(PYTHON_PATH, buildArguments('reset'), PROCESS_OPTIONS);
  globalThis.serverProcesses = ['api', 'worker'].map((command) =>
    spawn(PYTHON_PATH, buildArguments(command), PROCESS_OPTIONS),
  );
  process.on('exit', () => globalThis.serverProcesses.forEach((child) => child.kill()));
  await waitUntil('the API is healthy', async () => {
    const response = await fetch(`${API_URL}/health`).catch(() => null);
    return response?.ok === true;
  });
}

function buildArguments(command: string): string[] {
  const suffix = `_simulation_${API_PORT}`;
  return ['-m', 'dev', command, '--quiet', '--port', String(API_PORT), '--suffix', suffix];
}
