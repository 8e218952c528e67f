import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'scenes/*.scenes.ts',
  timeout: 600_000,
  projects: baseConfig.projects.slice(0, 1),
});
