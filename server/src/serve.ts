import { once } from "node:events";
import { createServer } from "node:http";
import { createApp, type AppDependencies } from "./app.ts";
import { OperatorError } from "./operator-error.ts";

const GUIDE_VIEW_FLUSH_INTERVAL_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s idle timeout of common load balancers, so that they close the connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 100;

function waitForShutdownSignal(): Promise<void> {
  // The listeners stay installed: under npm, Ctrl-C delivers SIGINT twice.
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Serves the API. After SIGINT or SIGTERM, resolves when the requests in progress have finished. */
export async function serveUntilShutdown(dependencies: AppDependencies): Promise<void> {
  const { config, logger, guideViewCounter } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  try {
    await once(server.listen(config.PORT, config.HOST), "listening");
  } catch (error) {
    throw new OperatorError(`Cannot listen on PORT ${config.PORT} (${String(error)}).`, { cause: error });
  }
  const flushTimer = setInterval(() => void guideViewCounter.flushViews(), GUIDE_VIEW_FLUSH_INTERVAL_MS);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ address: server.address() }, "Server listening");

  await shutdownSignal;
  logger.info("Server shutting down");
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(sweepTimer);
  clearTimeout(timeoutTimer);
  clearInterval(flushTimer);
  await guideViewCounter.flushViews();
}
