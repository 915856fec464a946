// Exports the production bundles, prints their sizes, and fails if one contains a module from dev/.
import { execFile } from "node:child_process";
import { globSync, readFileSync, statSync } from "node:fs";
import { promisify } from "node:util";

const PLATFORMS = ["ios", "android"];

async function checkBundle(platform: string): Promise<void> {
  const outputDirectory = `dist/${platform}`;
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--source-maps", "--platform", platform, "--output-dir", outputDirectory],
    { env: { EXPO_PUBLIC_API_URL: "https://api.example.org", ...process.env } },
  );

  const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) throw new Error(`The export wrote no ${platform} bundle.`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  // Proves that source paths have the form that the dev/ filter expects.
  if (!sources.includes("/src/app-root.tsx"))
    throw new Error(`${bundlePath}.map does not list /src/app-root.tsx.`);
  const developmentSources = sources.filter((source) => source.startsWith("/dev/"));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentSources.join(", ")}`);
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode, no module from dev/`,
  );
}

// Tree shaking runs on one thread and holds every syntax tree in memory, so each platform gets a process.
await Promise.all(PLATFORMS.map(checkBundle));
