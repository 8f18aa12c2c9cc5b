import { waitUntil } from './waitUntil';

export default async function stopServers(): Promise<void> {
  globalThis.serverProcesses.forEach((child) => child.kill());
  await waitUntil('the API and the worker have exited', async () =>
    globalThis.serverProcesses.every((child) => (child.exitCode ?? child.signalCode) !== null),
  );
}
