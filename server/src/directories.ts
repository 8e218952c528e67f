import { fileURLToPath } from 'node:url';

// These relative paths hold for both src/directories.ts and the bundle, dist/bin/server.mjs.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
