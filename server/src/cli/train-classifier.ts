import { parseArgs } from "node:util";
import { writeClassifier } from "../identify/classifier/classifier-files.ts";
import { MODEL_DIRECTORY } from "../identify/network/weights.ts";
import { fitCalibration, holdOutValidationFolds } from "../identify/training/cross-validation.ts";
import { fitClassifier } from "../identify/training/fit-classifier.ts";
import { CURRENT_METHOD } from "../identify/training/methods.ts";
import { loadSamples } from "../identify/training/samples.ts";
import { runEntryPoint } from "../operator-error.ts";

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { "cache-directory": { type: "string" } } });
  const samples = await loadSamples(CURRENT_METHOD, values["cache-directory"]);
  const calibration = fitCalibration(await holdOutValidationFolds(samples, CURRENT_METHOD));
  const classifier = { ...(await fitClassifier(samples, CURRENT_METHOD)), calibration };
  await writeClassifier(MODEL_DIRECTORY, classifier);
  console.log(`Trained ${classifier.speciesModels.length} species on ${samples.length} photos.`);
});
