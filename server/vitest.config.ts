import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "test/global-setup.ts",
    // A non-UTC zone exposes code that converts calendar dates to instants.
    env: { TZ: "Europe/Berlin" },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
