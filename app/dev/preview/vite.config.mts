import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

/** Libraries ship `.web.js` files. The app has no platform-specific files for the browser. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = { global: 'globalThis', __DEV__: 'true' };
const libraryOptions: Rolldown.InputOptions = {
  moduleTypes: { '.js': 'jsx' },
  external: [/^react-native\/Libraries\//],
};

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(\/app\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller))\/.*\.[jt]sx?$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|with(Timing|Spring)\(|Gesture[.(]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

const addressesPlugin: Plugin = {
  name: 'addresses',
  configureServer(server) {
    server.printUrls = () => {
      const address = server.resolvedUrls?.local[0];
      server.config.logger.info(`  Fresh install: ${address}`);
      server.config.logger.info(`  Sample data:   ${address}?data=sample`);
    };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define,
  plugins: [workletsPlugin, addressesPlugin],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  worker: { format: 'es' },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { ...libraryOptions, resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: libraryOptions,
  },
});
