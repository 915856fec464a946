import * as Sentry from "@sentry/react-native";
import { AxiosError } from "axios";
import { DrizzleQueryError } from "drizzle-orm/errors";

import { startCrashReporting } from "../sentry";

const DSN = "https://key@crash.scute.test/1";
const PRIVATE_VALUES = {
  name: "Nyx",
  note: "Regurgitated",
  query: "crested",
  email: "keeper@example.com",
  token: "c2VjcmV0",
};
const { name, note, query, email, token } = PRIVATE_VALUES;

// Jest has no native Sentry module, so the SDK sends each report with `fetch`.
const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));

beforeAll(() => {
  globalThis.fetch = fetchMock;
  // The SDK asks Metro to symbolicate reports in development.
  globalThis.__DEV__ = false;
});
beforeEach(() => fetchMock.mockClear());
afterEach(() => Sentry.close());

async function readSentReport() {
  await Sentry.flush();
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return String(fetchMock.mock.calls[0][1].body);
}

it("does not start Sentry without a DSN", () => {
  expect(startCrashReporting(undefined).sendsReports).toBe(false);
  expect(Sentry.getClient()).toBeUndefined();
});

it("reports an error's class and the function that threw it", async () => {
  function drawWeightChart() {
    return new RangeError("Invalid array length");
  }

  startCrashReporting(DSN).reportError(drawWeightChart());

  const report = await readSentReport();
  expect(report).toContain('"type":"RangeError"');
  expect(report).toContain('"function":"drawWeightChart"');
});

it.each([
  [
    "a database error that quotes its parameters",
    () => new DrizzleQueryError("insert into animals", [name, note, email], new Error(note)),
  ],
  [
    "a message whose lines look like stack frames",
    () =>
      new Error(`Failed query\n    at ${name} (${note}:12:30)\n${query}@http://${token}.js:1:2\n${email}`),
  ],
  [
    "a request error",
    () =>
      new AxiosError("Network Error", "ERR_NETWORK", {
        url: `/species/search?q=${query}`,
        headers: { Authorization: `Bearer ${token}` },
        data: { email },
      }),
  ],
  ["a thrown record", () => PRIVATE_VALUES],
  ["a thrown string", () => `${name} ${email}`],
])("sends no name, note, query, e-mail or token for %s", async (_, createError) => {
  const crashReporter = startCrashReporting(DSN);
  Sentry.addBreadcrumb({ category: "xhr", data: { url: `/species/search?q=${query}` } });
  Sentry.addBreadcrumb({ category: "touch", message: name });

  crashReporter.reportError(createError());

  const report = await readSentReport();
  expect(Object.values(PRIVATE_VALUES).filter((value) => report.includes(value))).toEqual([]);
});
