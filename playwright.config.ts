import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  CHROMIUM_ARGUMENTS,
  CHROMIUM_PATH,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment";

const SCREENSHOT_VIEWPORTS = {
  phone: { width: 390, height: 844 },
  "small-phone": { width: 360, height: 640 },
  "tablet-portrait": { width: 820, height: 1180 },
  "tablet-landscape": { width: 1180, height: 820 },
};

// The tests use the development PostgreSQL server, with a database of their own.
const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://scute:scute@localhost:5432");
databaseUrl.pathname = `scute_e2e_${API_PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: CHROMIUM_PATH, args: CHROMIUM_ARGUMENTS },
    viewport: SCREENSHOT_VIEWPORTS.phone,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: "e2e/screenshots",
      use: { viewport },
    })),
  ],
  webServer: [
    {
      command: "node server/dev/main.ts",
      url: `${API_URL}/health`,
      env: {
        HOST: "127.0.0.1",
        PORT: String(API_PORT),
        DATABASE_URL: databaseUrl.href,
        LOG_LEVEL: "warn",
        RATE_LIMIT_PER_MINUTE: "1000000",
        IDENTIFY_RATE_LIMIT_PER_MINUTE: "1000000",
      },
      timeout: 300_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `node dev/commands/serve-preview.mts ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
