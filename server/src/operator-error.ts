/** A failure that the person running a command can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

function isCorrectable(error: unknown): error is Error {
  const isUsageError =
    error instanceof TypeError && "code" in error && String(error.code).startsWith("ERR_PARSE_ARGS");
  return error instanceof OperatorError || isUsageError;
}

/** Runs an entry point. An `OperatorError` or a bad argument prints its message and exits with 1. */
export async function runEntryPoint(main: () => Promise<void> | void): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!isCorrectable(error)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
