import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './dev/server/findChromium.mjs';

const PORT = Number(process.env.E2E_PORT ?? 5273);
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
    outputDir: `out/e2e/${PORT}`,
    fullyParallel: true,
    workers: Math.min(3, availableParallelism()),
    forbidOnly: Boolean(process.env.CI),
    retries: 0,
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
        screenshot: 'only-on-failure',
    },
    webServer: {
        // Without --bypass-lock, Vite refuses to start while the developer's own `npm run dev` is running.
        command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
        url: BASE_URL,
        env: { PREVIEW_FIXTURES_ONLY: '1' },
    },
    projects: [
        { name: 'pageScripts', testDir: 'e2e/pageScripts' },
        { name: 'app', testDir: 'e2e/app', use: { baseURL: BASE_URL, viewport: { width: 390, height: 844 } } },
    ],
});
