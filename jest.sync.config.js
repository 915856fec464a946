const { moduleNameMapper } = require("./jest.config");

// Runs the app's sync client in plain Node against the real server, which needs PostgreSQL.
module.exports = {
  roots: ["<rootDir>/src/state/sync"],
  testMatch: ["**/__tests__/*.integration.ts"],
  moduleNameMapper,
  transformIgnorePatterns: ["/node_modules/(?!fast-check|pure-rand|uuid)"],
  testTimeout: 300_000,
};
