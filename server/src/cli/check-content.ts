import { loadCatalog } from "../content/load-catalog.ts";
import { CONTENT_DIRECTORY } from "../content/read-content.ts";
import { runEntryPoint } from "../operator-error.ts";

await runEntryPoint(() => {
  console.log(`${loadCatalog(CONTENT_DIRECTORY).entries.length} guides pass every check.`);
});
