import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  resolvePackageFile,
  runReactNativeCli,
} from './toolchain.mjs';

const PLATFORMS = ['ios', 'android'];
const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
const DEVELOPMENT_SOURCE_PATTERN = /^(app|domain)\/(dev\/|test\/|.*\.test\.tsx?$)/;
/** Metro's default is a single worker on two cores. */
const WORKER_COUNT = Math.min(availableParallelism(), 4);
const HERMESC_PATH_BY_HOST_PLATFORM = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function getBundlePath(platform) {
  return path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
}

function createBundle(platform) {
  runReactNativeCli([
    'bundle',
    '--entry-file=index.ts',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also leave minification to hermesc.
    '--minify=false',
    `--max-workers=${WORKER_COUNT}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--bundle-output=${getBundlePath(platform)}`,
    `--sourcemap-output=${getBundlePath(platform)}.map`,
  ]);
}

function assertOnlyReleaseSources(platform) {
  // Metro writes an index source map with one section per module.
  const { sections } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  const developmentSources = sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative(REPOSITORY_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`Release bundle contains development code: sources=${developmentSources}`);
  }
}

async function compileBytecode(platform) {
  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    HERMESC_PATH_BY_HOST_PLATFORM[process.platform],
  );
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const flags = ['-emit-binary', '-O', '-w', '-out', bytecodePath];
  await promisify(execFile)(hermescPath, [...flags, getBundlePath(platform)]);
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(`Compiled dist/${platform}.hbc (${megabyteCount.toFixed(1)} MB)`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  createBundle(platform);
  assertOnlyReleaseSources(platform);
}
// Unlike Metro, hermesc uses one core.
await Promise.all(PLATFORMS.map(compileBytecode));
