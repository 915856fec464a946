const { expo } = require("../app.json");

/** The development project serves JavaScript only; native builds use the root's app.json. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  experiments: { reactCompiler: true },
  extra: { apiPort: process.env.PORT ?? "3000" },
};
