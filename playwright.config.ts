import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  CHROMIUM_ARGUMENTS,
  CHROMIUM_PATH,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment";
import type { DeviceOptions } from "./e2e/support/fixtures";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_DEVICES = {
  phone: {},
  "phone-large-text": { fontScale: 2 },
  "phone-no-photos": { hasSpeciesPhotos: false },
  "small-phone": { viewport: { width: 360, height: 640 } },
  "tablet-portrait": { viewport: { width: 820, height: 1180 } },
  "tablet-landscape": { viewport: { width: 1180, height: 820 } },
};

// The tests use the development PostgreSQL server, with a database of their own.
const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://scute:scute@localhost:5432");
databaseUrl.pathname = `scute_e2e_${API_PORT}`;

export default defineConfig<DeviceOptions>({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: CHROMIUM_PATH, args: CHROMIUM_ARGUMENTS },
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, options]) => ({
      name: `screenshots-${name}`,
      testDir: "e2e/screenshots",
      use: options,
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
