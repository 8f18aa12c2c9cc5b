// Exports the iOS and Android bundles and fails if one holds a module from dev/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const outputDirectory = mkdtempSync(join(tmpdir(), 'forkful-export-'));

function listBundledSources(platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName))).sources);
}

try {
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...options, ...platformOptions], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    if (!sources.includes('/src/app/App.tsx')) {
      throw new Error(`The ${platform} source map does not list /src/app/App.tsx`);
    }
    const developmentSources = sources.filter((path) => /^\/(dev|src\/testing)\//.test(path));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
