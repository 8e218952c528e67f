import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

/** Resolves a file of an installed package, whether or not the package's `exports` lists it. */
export function resolvePackageFile(packageName, relativePath) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
}

/** Returns the command's standard output. */
export function runReactNativeCli(commandArguments) {
  const cliPath = resolvePackageFile('@react-native-community/cli', 'build/bin.js');
  const { status, stdout } = spawnSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(`React Native CLI failed: command=${commandArguments[0]}, status=${status}`);
  }
  return stdout;
}
