import { createTestStore } from "@dev/database/create-test-store";
import { createFakeApiClient, type FakeRoutes } from "@dev/testing/fake-api";
import { createMemoryPhotoStorage } from "@dev/testing/memory-photo-storage";

import { createPhotoApi } from "@/api/photo-api";

import { createAnimal, deleteAnimal, updateAnimal } from "../../animals/animal-writes";
import { restoreCommit } from "../../database/schema";
import { removeAllRecords } from "../../sync/local-collection";
import { deleteUnreferencedPhotos } from "../photo-files";
import { syncPhotos } from "../photo-sync";

const BYTES = new Uint8Array([1, 2, 3]);

/** Each of `referencedIds` belongs to an animal, and each of `localIds` has a file. */
async function createDevice(referencedIds: string[], localIds: string[]) {
  const store = createTestStore();
  const storage = createMemoryPhotoStorage();
  const animals = referencedIds.map((photoId) => createAnimal(store, { name: photoId, photoId }));
  for (const photoId of localIds) await storage.writeBytes(photoId, BYTES);

  function runSync(missingIds: string[], routes: FakeRoutes) {
    const client = createFakeApiClient({
      "GET /photos/missing": () => ({ data: { photoIds: missingIds } }),
      ...routes,
    });
    return syncPhotos(store, storage, createPhotoApi(client, "token"));
  }
  return { store, storage, animals, runSync };
}

const createUploadHandler = () => jest.fn((_request) => ({ status: 204 }));
const sendPhoto = () => ({ data: BYTES.buffer });

describe("sync", () => {
  it("uploads only the photos that the server lacks", async () => {
    const { runSync } = await createDevice(["new", "old"], ["new", "old"]);
    const upload = createUploadHandler();
    await runSync(["new"], { "PUT /photos/new": upload, "PUT /photos/old": upload });
    expect(upload.mock.calls).toMatchObject([
      [{ url: "/photos/new", headers: { Authorization: "Bearer token", "Content-Type": "image/jpeg" } }],
    ]);
  });

  it("downloads a photo that another device added", async () => {
    const { runSync, storage } = await createDevice(["remote"], []);
    await runSync([], { "GET /photos/remote": sendPhoto });
    expect(await storage.readBytes("remote")).toEqual(BYTES);
  });

  it("does not request a photo that no device has uploaded yet", async () => {
    const { runSync } = await createDevice(["pending"], []);
    const download = jest.fn(sendPhoto);
    await runSync(["pending"], { "GET /photos/pending": download });
    expect(download).not.toHaveBeenCalled();
  });

  it("fails on a server error, and the next run fetches the photo", async () => {
    const { runSync, storage } = await createDevice(["remote"], []);
    await expect(runSync([], { "GET /photos/remote": () => ({ status: 503 }) })).rejects.toThrow("503");
    await runSync([], { "GET /photos/remote": sendPhoto });
    expect(await storage.listIds()).toEqual(["remote"]);
  });

  it.each([
    [415, "unsupported_photo"],
    [413, "photo_too_large"],
    [413, "payload_too_large"],
  ])("uploads the rest when the server refuses one file with %i %s", async (status, code) => {
    const { runSync } = await createDevice(["corrupt", "valid"], ["corrupt", "valid"]);
    const upload = createUploadHandler();
    await runSync(["corrupt", "valid"], {
      "PUT /photos/corrupt": () => ({ status, data: { code } }),
      "PUT /photos/valid": upload,
    });
    expect(upload).toHaveBeenCalledTimes(1);
  });

  it("still downloads when the account has no room for an upload", async () => {
    const { runSync, storage } = await createDevice(["local", "remote"], ["local"]);
    const routes = {
      "PUT /photos/local": () => ({ status: 413, data: { code: "photo_quota_reached" } }),
      "GET /photos/remote": sendPhoto,
    };
    await expect(runSync(["local"], routes)).rejects.toThrow("413");
    expect(await storage.listIds()).toContain("remote");
  });

  it("discards a download that arrives after the device was erased", async () => {
    const { runSync, storage, store } = await createDevice(["remote"], []);
    await runSync([], {
      "GET /photos/remote": () => {
        removeAllRecords(store);
        return sendPhoto();
      },
    });
    expect(await storage.listIds()).toEqual([]);
  });
});

it("keeps the photos of a restore whose records are not applied yet", async () => {
  const { store, storage } = await createDevice([], ["restored"]);
  store.database.insert(restoreCommit).values({ revivesDeleted: false }).run();
  await deleteUnreferencedPhotos(store, storage);
  expect(await storage.listIds()).toEqual(["restored"]);
});

it("deletes replaced photos and those of deleted animals, and keeps those of archived ones", async () => {
  const { store, storage, animals } = await createDevice(
    ["sold", "deleted"],
    ["sold", "deleted", "replaced"],
  );
  updateAnimal(store, animals[0]!.id, { status: "sold" });
  deleteAnimal(store, animals[1]!.id);
  await deleteUnreferencedPhotos(store, storage);
  expect(await storage.listIds()).toEqual(["sold"]);
});
