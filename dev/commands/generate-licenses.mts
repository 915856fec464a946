import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

// Writes the licenses of the app's direct dependencies for the Licenses screen. Run it after they change.

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "src/constants/generated-licenses.json");

type PackageManifest = { license: string; dependencies: Record<string, string> };

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")) as PackageManifest;
}

/** Joins the lines of each paragraph, so that the text wraps to the width of the screen. */
function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) =>
      readFileSync(path.join(directory, fileName), "utf8")
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

const texts: string[] = [];
const libraries = Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).map((name) => {
  const directory = path.join(PROJECT_DIRECTORY, "node_modules", name);
  const text = readLicenseText(directory);
  if (text && !texts.includes(text)) texts.push(text);
  return { name, license: readManifest(directory).license, textIndex: text ? texts.indexOf(text) : null };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ libraries, texts }, null, 2)}\n`);
