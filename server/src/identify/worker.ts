import { on } from "node:events";
import { parentPort, workerData, type MessagePort } from "node:worker_threads";
import { readClassifier } from "./classifier/classifier-files.ts";
import { classifyFeatures } from "./classifier/classifier.ts";
import type { StartupMessage, WorkerOptions } from "./identifier.ts";
import { extractFeatures } from "./network/features.ts";
import type { RgbImage } from "./network/image.ts";
import { loadNetwork } from "./network/network.ts";
import { MissingWeightsError, MODEL_DIRECTORY } from "./network/weights.ts";

/** The first inference compiles the WebAssembly kernels and takes twice as long as later ones. */
const WARM_UP_IMAGE: RgbImage = { pixels: new Uint8Array(3), width: 1, height: 1 };

async function serveRequests(
  port: MessagePort,
  { assetDirectory, threadCount }: WorkerOptions,
): Promise<void> {
  const runNetwork = await loadNetwork(assetDirectory, threadCount);
  const classifier = await readClassifier(MODEL_DIRECTORY);
  await extractFeatures(runNetwork, WARM_UP_IMAGE);
  port.postMessage({ isReady: true } satisfies StartupMessage);

  for await (const [image] of on(port, "message") as AsyncIterable<[RgbImage]>) {
    port.postMessage(classifyFeatures(classifier, await extractFeatures(runNetwork, image)));
  }
}

// Any other error ends the thread and rejects the pending call.
try {
  await serveRequests(parentPort!, workerData as WorkerOptions);
} catch (error) {
  if (!(error instanceof MissingWeightsError)) throw error;
  parentPort!.postMessage({ isReady: false, reason: error.message } satisfies StartupMessage);
}
