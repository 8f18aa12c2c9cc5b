import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const REPOSITORY_ROOT = join(__dirname, '..');

function runAutolinking(command: string, projectDirectory: string) {
  const parameters = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(
    execFileSync('npx', ['--no', '--', ...parameters], { cwd: projectDirectory, encoding: 'utf8' }),
  );
}

function listNativePackages(projectDirectory: string): string[] {
  const expoModules: { packageName: string }[] = runAutolinking(
    'resolve',
    projectDirectory,
  ).modules;
  const { dependencies } = runAutolinking('react-native-config', projectDirectory);
  return [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ].sort();
}

test('the development build links the native packages of the release build, except billing', () => {
  const releasePackages = listNativePackages(REPOSITORY_ROOT);

  expect(listNativePackages(__dirname)).toEqual(
    releasePackages.filter((name) => name !== 'store-billing'),
  );
});
