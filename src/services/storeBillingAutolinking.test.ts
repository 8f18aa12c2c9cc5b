import { execFileSync } from 'node:child_process';

function resolveModules(platform: string): string {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  return execFileSync('npx', ['--no', '--', ...command], { encoding: 'utf8' });
}

test.each([
  ['apple', '"podName":"StoreBilling"'],
  ['android', '"expo.modules.storebilling.StoreBillingModule"'],
])('autolinking finds the billing module for %s', (platform, expectedEntry) => {
  expect(resolveModules(platform)).toContain(expectedEntry);
});
