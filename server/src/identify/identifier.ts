import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Config } from "../config.ts";
import type { Logger } from "../logger.ts";
import type { Candidate } from "./classifier/classifier.ts";
import type { RgbImage } from "./network/image.ts";
import { MissingWeightsError } from "./network/weights.ts";

const INFERENCE_TIMEOUT_MS = 60_000;

export interface Identifier {
  /** Rejects with `MissingWeightsError` when the weights are absent. Calls must not overlap. */
  identify: (image: RgbImage) => Promise<Candidate[]>;
}

export interface WorkerOptions {
  assetDirectory: string;
  threadCount: number;
}

export type StartupMessage = { isReady: true } | { isReady: false; reason: string };

/** Resolves when the worker has loaded the model. */
async function startWorker(workerData: WorkerOptions): Promise<Worker> {
  const worker = new Worker(new URL("./worker.ts", import.meta.url), { workerData });
  const [message] = (await once(worker, "message")) as [StartupMessage];
  if (!message.isReady) throw new MissingWeightsError(message.reason);
  // An idle worker must not delay the process's exit.
  worker.unref();
  return worker;
}

async function requestCandidates(worker: Worker, image: RgbImage): Promise<Candidate[]> {
  worker.postMessage(image);
  try {
    const signal = AbortSignal.timeout(INFERENCE_TIMEOUT_MS);
    const [candidates] = (await once(worker, "message", { signal })) as [Candidate[]];
    return candidates;
  } catch (error) {
    void worker.terminate();
    throw error;
  }
}

/**
 * Starts loading the model in a worker thread. After a failure, the next call starts a new worker,
 * so weights that are downloaded later need no restart.
 */
export function createWorkerIdentifier(
  config: Pick<Config, "ASSET_DIRECTORY" | "IDENTIFY_THREAD_COUNT">,
  logger: Logger,
): Identifier {
  let workerPromise: Promise<Worker> | undefined;

  async function runWithWorker<Result>(
    action: (worker: Worker) => Promise<Result> | Result,
  ): Promise<Result> {
    workerPromise ??= startWorker({
      assetDirectory: config.ASSET_DIRECTORY,
      threadCount: config.IDENTIFY_THREAD_COUNT,
    });
    try {
      return await action(await workerPromise);
    } catch (error) {
      workerPromise = undefined;
      throw error;
    }
  }

  runWithWorker(() => logger.info("Identification model loaded")).catch((error: Error) =>
    logger.warn(`Identification is unavailable. ${error.message}`),
  );

  return {
    identify: (image) => runWithWorker((worker) => requestCandidates(worker, image)),
  };
}
