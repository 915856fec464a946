import { parseArgs } from "node:util";
import type { Calibration } from "../identify/classifier/classifier.ts";
import {
  fitCalibration,
  holdOutTestFolds,
  holdOutTestSplit,
  holdOutValidationFolds,
  type HeldOutSample,
} from "../identify/training/cross-validation.ts";
import { BASELINE_METHOD, CURRENT_METHOD } from "../identify/training/methods.ts";
import { computeMetrics } from "../identify/training/metrics.ts";
import { loadSamples } from "../identify/training/samples.ts";
import { runEntryPoint } from "../operator-error.ts";

function printMetrics(title: string, samples: HeldOutSample[], calibration: Calibration): void {
  console.log(`\n${title}`);
  console.table(computeMetrics(samples, calibration));
}

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: { "cache-directory": { type: "string" }, "validation-only": { type: "boolean" } },
  });

  for (const method of [CURRENT_METHOD, BASELINE_METHOD]) {
    const samples = await loadSamples(method, values["cache-directory"]);
    const validationSamples = await holdOutValidationFolds(samples, method);
    const calibration = fitCalibration(validationSamples);
    printMetrics(`${method.name}: validation`, validationSamples, calibration);
    if (values["validation-only"]) continue;
    printMetrics(
      `${method.name}: test, one fold held out at a time`,
      await holdOutTestFolds(samples, method),
      calibration,
    );
    printMetrics(
      `${method.name}: test, all folds held out at once`,
      await holdOutTestSplit(samples, method),
      calibration,
    );
  }
});
