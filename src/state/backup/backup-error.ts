export type BackupFailure = "notBackup" | "truncated" | "damaged" | "newerFormat" | "tooLarge";

/** An archive that cannot be read or written. `reason` selects the text that the keeper sees. */
export class BackupError extends Error {
  readonly reason: BackupFailure;

  constructor(reason: BackupFailure, message: string) {
    super(message);
    this.name = "BackupError";
    this.reason = reason;
  }
}
