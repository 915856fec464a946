import { readAssetDirectory } from "../assets/asset-directory.ts";
import { importCatalog } from "../content/import-catalog.ts";
import { loadCatalog } from "../content/load-catalog.ts";
import { CONTENT_DIRECTORY } from "../content/read-content.ts";
import { runDatabaseCommand } from "./run-database-command.ts";

await runDatabaseCommand(async (database) => {
  const result = await importCatalog(database, loadCatalog(CONTENT_DIRECTORY), readAssetDirectory());
  console.log(
    `${result.guideCount} guides, ${result.photoCount} with a photo: ` +
      `${result.writtenCount} written, ${result.deletedCount} deleted.`,
  );
});
