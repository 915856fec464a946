import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { SERVER_DIRECTORY } from "../config.ts";
import { createOpenApiDocument } from "../openapi/document.ts";
import { OperatorError, runEntryPoint } from "../operator-error.ts";

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { check: { type: "boolean" } } });
  const outputPath = path.join(SERVER_DIRECTORY, "openapi.json");
  const documentText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

  if (!values.check) {
    await writeFile(outputPath, documentText);
  } else if ((await readFile(outputPath, "utf8")) !== documentText) {
    throw new OperatorError("server/openapi.json is stale. Run `npm run generate:api` in the project root.");
  }
});
