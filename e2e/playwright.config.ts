import { defineConfig } from '@playwright/test';
import { getChromiumPath } from './support/getChromiumPath';

const port = Number(process.env.PREVIEW_PORT ?? 5180);
const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', grepInvert: /@phone/, use: { viewport: { width: 1180, height: 820 } } },
  ],
  // A bundle loads faster than the dev server's modules. Development mode keeps React's warnings.
  webServer: {
    cwd: '../app',
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 240_000,
  },
});
