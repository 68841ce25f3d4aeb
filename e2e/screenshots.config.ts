import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'screens',
  projects: [
    { name: 'light', metadata: { textScale: 1 } },
    { name: 'dark', metadata: { textScale: 1 }, use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      metadata: { textScale: 1.6 },
      use: { viewport: { width: 320, height: 640 } },
    },
  ],
});
