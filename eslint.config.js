const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each entry may import only from the entries after it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["state"],
  ["api"],
  ["services"],
  ["domain"],
  ["utils", "constants", "i18n"],
];

const layerZones = LAYERS.flatMap((directories, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${higherDirectory}`,
      // The generated API types have no runtime code, so every layer may use them.
      except: ["./generated-types.ts"],
      message: "A layer imports only from the layers below it.",
    })),
);

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "src/api/generated-types.ts", "src/state/migrations"] },
  // Expo's TypeScript rules also apply to the commands that Node runs directly.
  expoConfig.map((config) =>
    config.files?.includes("**/*.ts") ? { ...config, files: [...config.files, "**/*.mts"] } : config,
  ),
  { settings: { "import/resolver": { typescript: true } } },
  {
    files: ["src/**/*.{ts,tsx}", "index.tsx"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^es-toolkit(/[a-z]+)?$",
              message: "Import the function's own module: tree shaking keeps everything behind this index.",
            },
          ],
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./src", "./index.tsx"],
              from: "./dev",
              message: "Production code must not import dev/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: ["**/__tests__/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
