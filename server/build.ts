import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outfile: join(OUTPUT_DIRECTORY, 'bin/server.mjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  keepNames: true,
  // Bundled CommonJS dependencies call `require` for Node's built-in modules.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});
for (const path of ['migrations', 'assets', '.env.example']) {
  await cp(path, join(OUTPUT_DIRECTORY, path), { recursive: true });
}
