import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act } from "expo-router/testing-library";

import { createAnimal } from "@/state/animals/animal-writes";
import { createTestStore } from "@dev/database/create-test-store";
import { createSpecies } from "@dev/testing/guide-fixtures";
import { renderApp, setOnline } from "@dev/testing/render-app";

const PERSIST_DELAY_MS = 3000;

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS));

/** Renders `url`. The returned function classifies each request for the guide. */
async function renderRecordingRequests(url, store = createTestStore()) {
  const handleRequest = jest.fn((_request) => ({ data: createSpecies() }));
  await renderApp(url, { store, routes: { "GET /species/python-regius": handleRequest } });
  await advanceTime();
  return () => handleRequest.mock.calls.map(([request]) => (request.params?.prefetch ? "prefetch" : "view"));
}

function createStoreWithBallPython() {
  const store = createTestStore();
  createAnimal(store, { name: "Nyx", speciesId: "python-regius" });
  return store;
}

it("marks the request for a kept species' guide as a prefetch", async () => {
  const listRequests = await renderRecordingRequests("/today", createStoreWithBallPython());
  expect(listRequests()).toEqual(["prefetch"]);
});

it("requests an open guide once, across a return to the foreground and a reconnection", async () => {
  const listRequests = await renderRecordingRequests("/species/python-regius");

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime();
  await setOnline(false);
  await setOnline(true);
  await advanceTime();

  expect(listRequests()).toEqual(["view"]);
});

it("does not store the guide cache again after a collection write", async () => {
  const store = createStoreWithBallPython();
  await renderRecordingRequests("/today", store);
  const setItem = jest.spyOn(AsyncStorage, "setItem");
  expect(setItem).toHaveBeenCalled();
  setItem.mockClear();

  await act(async () => void createAnimal(store, { name: "Atlas", speciesId: "python-regius" }));
  await advanceTime();

  expect(setItem).not.toHaveBeenCalled();
});
