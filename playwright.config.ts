import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const port = Number(process.env.TEST_PORT ?? 5199);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // Vite allows one server per mode, so this can run beside `npm run dev`.
    command: `npm run dev -- --mode test --port ${port} --strictPort`,
    url: baseURL,
  },
});
