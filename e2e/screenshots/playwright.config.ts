import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    outputDir: '../../out/e2e/screenshots',
    projects: [
        { testDir: '.', use: { ...baseConfig.projects.find(({ name }) => name === 'app').use, deviceScaleFactor: 2 } },
    ],
});
