// A zone with daylight saving time and a negative offset exposes code that confuses local and UTC dates.
process.env.TZ = "America/Los_Angeles";

module.exports = {
  preset: `jest-expo/${process.env.JEST_PLATFORM ?? "ios"}`,
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  testMatch: ["**/__tests__/**/*.test.ts?(x)"],
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
  setupFilesAfterEnv: ["<rootDir>/jest.setup.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|expo|@expo|@sentry|@shopify|standard-navigation|gifted-charts-core|uuid)",
  ],
  // The first screen test of a file transforms every route when the cache is cold.
  testTimeout: 180_000,
};
