import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import type { Room } from "@/domain/records";
import { findRow, selectRows } from "@/state/database/record-rows";
import { insertRecords, putRecord, updateRecord } from "@/state/database/record-writes";

import { dropRequest, dropResponse, runBeforeResponse, type TestDevice } from "@dev/sync/test-device";
import {
  createDevice,
  createEmail,
  disposeDevices,
  getSession,
  getStatus,
  readAllRows,
  server,
} from "./sync-test-helpers";

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 30);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 20270303);
jest.setTimeout(RUN_COUNT * 20_000);

/** Few ids and few clock values make conflicts and equal timestamps frequent. */
const ROOM_IDS: string[] = [randomUUID(), randomUUID(), randomUUID()];
const CLOCK_TIMES = [
  "2020-01-01T00:00:00",
  "2027-03-03T12:00:00",
  "2027-03-03T13:00:00",
  "2099-01-01T00:00:00",
];
/** More than one page. */
const BULK_RECORD_COUNT = 201;

type Scenario = {
  email: string;
  devices: TestDevice[];
  /** Every version that a device has written. */
  versions: Room[];
  /** Requests that timed out on the device and have not reached the server yet. */
  delayedRequests: (() => Promise<unknown>)[];
};

function writeRoom({ versions }: Scenario, { store }: TestDevice, roomId: string, deleted: boolean) {
  const seenVersion = findRow(store, "room", roomId);
  const data = { name: `Version ${versions.length}`, routeIndex: 0 };
  const version = seenVersion
    ? updateRecord(store, "room", roomId, { ...data, deleted })
    : putRecord(store, "room", roomId, data);
  // An edit made after seeing a version beats that version.
  expect(version.updatedAt > (seenVersion?.updatedAt ?? "")).toBe(true);
  versions.push(version);
}

/** Syncs without faults, signing in again when the server has revoked the token. */
async function syncDevice({ email }: Scenario, device: TestDevice) {
  await device.sync();
  if (getSession(device)) return;
  await device.signIn(email);
  await device.sync();
}

async function syncAllDevices(scenario: Scenario) {
  for (const device of [...scenario.devices, ...scenario.devices]) await syncDevice(scenario, device);
}

function syncWithFault(device: TestDevice, interceptor: TestDevice["interceptors"][number]) {
  device.interceptors.push(interceptor);
  return device.sync();
}

type Step = { deviceIndex: number; roomId: string; clockTime: string };
type Action = (scenario: Scenario, device: TestDevice, step: Step) => unknown;

/** Each action with its relative frequency. */
const ACTIONS = {
  edit: [12, (scenario, device, { roomId }) => writeRoom(scenario, device, roomId, false)],
  delete: [3, (scenario, device, { roomId }) => writeRoom(scenario, device, roomId, true)],
  insertMany: [
    1,
    ({ versions }, { store }) =>
      versions.push(
        ...insertRecords(store, "room", Array(BULK_RECORD_COUNT).fill({ name: "Bulk", routeIndex: 0 })),
      ),
  ],
  setClock: [4, (_scenario, device, { clockTime }) => device.setNow(clockTime)],
  sync: [10, syncDevice],
  loseRequest: [1, (_scenario, device) => syncWithFault(device, dropRequest)],
  loseResponse: [3, (_scenario, device) => syncWithFault(device, dropResponse)],
  delayRequest: [
    2,
    ({ delayedRequests }, device) =>
      syncWithFault(device, (send) => {
        delayedRequests.push(send);
        return dropRequest(send);
      }),
  ],
  // A request whose token was revoked in the meantime is refused.
  deliverDelayedRequests: [
    2,
    ({ delayedRequests }) => Promise.allSettled(delayedRequests.splice(0).map((send) => send())),
  ],
  editDuringRequest: [
    3,
    (scenario, device, { roomId }) =>
      syncWithFault(
        device,
        runBeforeResponse(() => writeRoom(scenario, device, roomId, false)),
      ),
  ],
  restart: [2, (_scenario, device) => device.restart()],
  signInAgain: [1, ({ email }, device) => device.signIn(email)],
  createServerBackup: [1, () => server.createBackup()],
  restoreServerBackup: [2, () => server.restoreBackup()],
  /** Visits another account, and returns while that account's response is in flight. */
  changeAccountDuringRequest: [
    1,
    async (scenario, device) => {
      await syncAllDevices(scenario);
      await device.account.eraseDevice();
      await device.signIn(createEmail());
      putRecord(device.store, "room", randomUUID(), { name: "Other account", routeIndex: 0 });
      await syncWithFault(
        device,
        runBeforeResponse(async () => {
          await device.account.eraseDevice();
          await device.signIn(scenario.email);
        }),
      );
    },
  ],
} satisfies Record<string, [number, Action]>;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name as keyof typeof ACTIONS),
    })),
  ),
  deviceIndex: fc.nat(2),
  roomId: fc.constantFrom(...ROOM_IDS),
  clockTime: fc.constantFrom(...CLOCK_TIMES),
});

/** Returns the versions with the greatest `updatedAt` of each record; there are several after a tie. */
function findLatestVersions(versions: Room[]) {
  const latestVersions = new Map<string, Room[]>();
  for (const version of versions) {
    const candidates = latestVersions.get(version.id) ?? [];
    if (candidates.some((candidate) => candidate.updatedAt > version.updatedAt)) continue;
    const ties = candidates.filter((candidate) => candidate.updatedAt === version.updatedAt);
    latestVersions.set(version.id, [...ties, version]);
  }
  return latestVersions;
}

/** Checked after every step, because a later edit would hide a lost version from the final check. */
function expectNoLostVersion({ devices, versions }: Scenario) {
  const latestVersions = findLatestVersions(versions.filter((version) => ROOM_IDS.includes(version.id)));
  for (const [id, [{ updatedAt }]] of latestVersions) {
    expect(devices.map(({ store }) => findRow(store, "room", id)?.updatedAt)).toContain(updatedAt);
  }
}

function expectConvergence({ devices, versions }: Scenario) {
  const latestVersions = findLatestVersions(versions);
  const rooms = selectRows(devices[0].store, "room");
  expect(rooms).toHaveLength(latestVersions.size);
  for (const room of rooms) expect(latestVersions.get(room.id)).toContainEqual({ ...room, isDirty: true });
  for (const device of devices) {
    expect(readAllRows(device)).toEqual(readAllRows(devices[0]));
    expect(getStatus(device).phase).toBe("upToDate");
  }
}

it("three devices end at the latest version of every record, whatever fails on the way", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: "max" }),
    async (steps) => {
      disposeDevices();
      const email = createEmail();
      const devices = [await createDevice(email), await createDevice(email), await createDevice(email)];
      const scenario: Scenario = { email, devices, versions: [], delayedRequests: [] };
      await server.createBackup();

      for (const step of steps) {
        const [, runAction] = ACTIONS[step.action];
        await runAction(scenario, devices[step.deviceIndex], step);
        // A signed-out device sent no request, so its fault is unused.
        devices[step.deviceIndex].interceptors.length = 0;
        expectNoLostVersion(scenario);
      }
      await syncAllDevices(scenario);
      expectConvergence(scenario);
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: !process.env.SYNC_PROPERTY_SHRINK,
  });
});
