import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL } from './e2e/support/addresses';
import { TEST_TIME_ZONE } from './e2e/support/dates';

const EXPORT_PORT = API_PORT + 1;
const serverCommand = (name: string): string =>
  `.venv/bin/python -m dev ${name} --quiet --port ${API_PORT} --suffix _e2e_${API_PORT}`;

/** Names a running Metro, such as http://localhost:8081, to skip the export while iterating. */
const metroUrl = process.env.E2E_METRO_URL;

const exportedPreview = {
  command:
    'npx expo export --platform web && ' +
    `../backend/.venv/bin/python -m http.server ${EXPORT_PORT} --bind 127.0.0.1 --directory dist`,
  cwd: 'dev',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: `http://127.0.0.1:${EXPORT_PORT}`,
  stderr: 'ignore' as const,
  timeout: 600_000,
};

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: metroUrl ?? exportedPreview.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['screenshots/**', 'benchmarks/**', 'simulation/**'],
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 900_000 },
  ],
  webServer: [
    {
      command: `${serverCommand('reset')} && ${serverCommand('api')}`,
      cwd: 'backend',
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    { command: serverCommand('worker'), cwd: 'backend' },
    ...(metroUrl ? [] : [exportedPreview]),
  ],
});

function findChromium(): string {
  const command = 'command -v chromium chromium-browser google-chrome | head -n 1';
  const path = execSync(command, { encoding: 'utf8', shell: 'bash' }).trim();
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
