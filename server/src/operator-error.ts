/** A failure that the person running a command can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Runs an entry point. An `OperatorError` prints its message and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void> | void): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
