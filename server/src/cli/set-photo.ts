import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { readAssetDirectory } from "../assets/asset-directory.ts";
import { setPhoto } from "../assets/set-photo.ts";
import { CONTENT_DIRECTORY } from "../content/read-content.ts";
import { OperatorError, runEntryPoint } from "../operator-error.ts";
import { photoCreditSchema } from "../species/schemas.ts";

const USAGE =
  "Usage: npm run photo:set -- <species id> <image file> " +
  "--author <name> --license <name> --license-url <url> --source-url <url>";

await runEntryPoint(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      author: { type: "string" },
      license: { type: "string" },
      "license-url": { type: "string" },
      "source-url": { type: "string" },
    },
  });
  const [speciesId, imageFile] = positionals;
  if (!speciesId || !imageFile) throw new OperatorError(USAGE);
  const credit = photoCreditSchema.safeParse({
    author: values.author,
    license: values.license,
    licenseUrl: values["license-url"],
    sourceUrl: values["source-url"],
  });
  if (!credit.success) throw new OperatorError(`${z.prettifyError(credit.error)}\n${USAGE}`);

  await setPhoto({
    contentDirectory: CONTENT_DIRECTORY,
    assetDirectory: readAssetDirectory(),
    speciesId,
    // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
    imagePath: path.resolve(process.env.INIT_CWD ?? ".", imageFile),
    credit: credit.data,
  });
  console.log(`Stored the photo of ${speciesId}. Run content:import to publish it.`);
});
