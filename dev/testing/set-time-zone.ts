import { runInThisContext } from "node:vm";

// A test's `process.env` is a copy. Node changes its time zone only on a write to the original.
const { env: hostEnvironment } = runInThisContext("process") as NodeJS.Process;
const defaultTimeZone = hostEnvironment.TZ;

afterEach(() => setTimeZone(defaultTimeZone));

/** Sets the device's IANA time zone until the end of the test. */
export function setTimeZone(timeZone: string | undefined): void {
  hostEnvironment.TZ = timeZone;
}
