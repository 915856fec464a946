export type CrashReporter = {
  /** False when reports stay on the device. */
  sendsReports: boolean;
  /** Reports an error that the app caught and cannot handle. */
  reportError(error: unknown): void;
};

export const consoleCrashReporter: CrashReporter = {
  sendsReports: false,
  reportError: (error) => console.error(error),
};
