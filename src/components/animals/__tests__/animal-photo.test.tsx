import { createFakeAccountRoutes, FAKE_CODE } from "@dev/testing/fake-account-routes";
import { createMemoryPhotoStorage } from "@dev/testing/memory-photo-storage";
import { pressControl, renderApp, typeText } from "@dev/testing/render-app";
import { createTestPermission, createTestPhotos } from "@dev/testing/test-photos";
import { screen } from "expo-router/testing-library";

import { listAnimals } from "@/state/animals/animal-queries";
import { updateAnimal } from "@/state/animals/animal-writes";

import { createNyx } from "./animal-test-helpers";

async function openPage(photoOverrides = {}) {
  const nyx = createNyx();
  const photoStorage = createMemoryPhotoStorage();
  const { dialogs } = await nyx.openPage({ photoStorage, photos: createTestPhotos(photoOverrides) });
  const readPhoto = async () =>
    Buffer.from(await photoStorage.readBytes(nyx.readAnimal().photoId!)).toString();
  return { ...nyx, dialogs, readPhoto };
}

async function selectPhotoAction(label: string) {
  await pressControl(/^(Add|Change) photo$/);
  await pressControl(label);
}

function isPhotoShown(photoId: string | null) {
  const uri = `memory://${photoId}.jpg`;
  return screen.container.queryAll(({ props }) => props.source?.[0]?.uri === uri).length > 0;
}

it("stores the re-encoded copy of a library photo and shows it", async () => {
  const { readAnimal, readPhoto } = await openPage();
  await selectPhotoAction("Choose from library");
  await screen.findByText("Photo saved.");
  expect(await readPhoto()).toBe("file:///original-shrunk.jpg");
  expect(isPhotoShown(readAnimal().photoId)).toBe(true);
});

it("gives a replacement photo its own id", async () => {
  const { readAnimal, readPhoto } = await openPage();
  await selectPhotoAction("Choose from library");
  await screen.findByText("Photo saved.");
  const firstId = readAnimal().photoId;

  await selectPhotoAction("Take a photo");
  expect(await readPhoto()).toBe("file:///capture-shrunk.jpg");
  expect(readAnimal().photoId).not.toBe(firstId);
  expect(isPhotoShown(firstId)).toBe(false);
});

it("brings a removed photo back with Undo", async () => {
  const { readAnimal } = await openPage();
  await selectPhotoAction("Choose from library");
  await selectPhotoAction("Remove photo");
  expect(readAnimal().photoId).toBeNull();
  await pressControl("Undo");
  expect(isPhotoShown(readAnimal().photoId)).toBe(true);
});

it("deletes an unreferenced photo at launch", async () => {
  const photoStorage = createMemoryPhotoStorage();
  await photoStorage.importFile("replaced", "file:///replaced.jpg");
  await createNyx().openPage({ photoStorage });
  expect(await photoStorage.listIds()).toEqual([]);
});

it("deletes the photos when the collection is erased from the device", async () => {
  const { store, id } = createNyx();
  const photoStorage = createMemoryPhotoStorage();
  await photoStorage.importFile("portrait", "file:///portrait.jpg");
  updateAnimal(store, id, { photoId: "portrait" });
  const { dialogs } = await renderApp("/settings", {
    store,
    routes: createFakeAccountRoutes(),
    services: { photoStorage },
  });
  await pressControl("Sign in");
  await typeText("E-mail", "keeper@example.com");
  await pressControl("Send code");
  await typeText("Sign-in code", FAKE_CODE);
  await screen.findByText("Up to date");
  expect(await photoStorage.listIds()).toEqual(["portrait"]);

  await pressControl("Sign out");
  await dialogs.answerDialog("Sign out and erase it");
  await dialogs.answerDialog("Erase");
  await screen.findByText("Signed out");
  expect(await photoStorage.listIds()).toEqual([]);
});

it("offers Settings when the camera is denied", async () => {
  const { dialogs } = await openPage({ cameraPermission: createTestPermission("denied") });
  await selectPhotoAction("Take a photo");
  expect(await dialogs.findDialog()).toMatchObject({
    title: "Camera access is off",
    choices: [{ label: "Open Settings" }],
  });
});

it("shows an error for a file that is not an image", async () => {
  const { readAnimal } = await openPage({
    shrinkPhoto: () => Promise.reject(new Error("Cannot decode the file.")),
  });
  await selectPhotoAction("Choose from library");
  expect(await screen.findByText(/That photo could not be saved/)).toBeOnTheScreen();
  expect(readAnimal().photoId).toBeNull();
});

it("saves a new animal with the photo chosen on its form", async () => {
  const { store, dialogs } = await renderApp("/forms/animal");
  await typeText("Name", "Nyx");
  await selectPhotoAction("Choose from library");
  await screen.findByLabelText("Change photo");
  await pressControl("Save");
  await dialogs.answerDialog(null);
  expect(listAnimals(store)).toMatchObject([{ photoId: expect.any(String) }]);
});
