// Prepares the development database, then runs the API, the worker and Metro until Ctrl-C.
import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { backendDirectory, pythonPath } from './backend.mjs';

const apiPort = process.env.API_PORT ?? '8000';
const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const serverOptions = { cwd: backendDirectory, stdio: ['ignore', 'inherit', 'inherit'] };

const preparation = spawnSync(pythonPath, ['-m', 'dev', 'prepare'], serverOptions);
if (preparation.status !== 0) process.exit(1);

const childProcesses = [
  // All interfaces, so that a phone on the same network reaches the API.
  spawn(pythonPath, ['-m', 'dev', 'api', '--host', '0.0.0.0', '--port', apiPort], serverOptions),
  spawn(pythonPath, ['-m', 'dev', 'worker'], serverOptions),
  spawn(process.execPath, [expoPath, 'start', 'dev', '--dev-client', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: apiPort,
    },
  }),
];

function stopChildProcesses() {
  for (const childProcess of childProcesses) childProcess.kill();
}

process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);
for (const childProcess of childProcesses) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}
