import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { createFakePush } from "@dev/push/fake-push";
import { renderApp, typeText } from "@dev/testing/render-app";

// expo-router's testing library mocks expo-linking, so the mocked module is the one to observe.
const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

async function openLink(url) {
  const [, handleUrl] = addLinkListener.mock.lastCall;
  await act(async () => handleUrl({ url }));
}

async function renderRoomForm() {
  const store = createTestStore();
  const push = createFakePush();
  const { enclosure } = createTestEnclosure(store);
  const { dialogs } = await renderApp("/collection", { store, services: { push } });
  await act(async () => router.push("/forms/room"));
  return { enclosure, push, dialogs };
}

it.each(["species/python-regius", "taxonomy", "about-guides"])("opens %s in the Guides tab", async (path) => {
  await renderApp("/settings");
  await openLink(`herp://${path}`);
  expect(screen).toHavePathname(`/${path}`);
  expect(screen.getSegments()).toContain("(guides)");
});

it("closes an untouched form when a reminder is opened", async () => {
  const { push } = await renderRoomForm();
  await act(async () => push.emitDueTaskMessage());
  expect(screen).toHavePathname("/today");
  expect(router.canDismiss()).toBe(false);
});

it("keeps typed text when a reminder is opened and the keeper goes on editing", async () => {
  const { push, dialogs } = await renderRoomForm();
  await typeText(/name/i, "Attic");
  await act(async () => push.emitDueTaskMessage());
  await dialogs.answerDialog(null);
  expect(screen.getByDisplayValue("Attic")).toBeOnTheScreen();
});

it("follows a label link once the keeper discards the open form", async () => {
  const { enclosure, dialogs } = await renderRoomForm();
  await typeText(/name/i, "Attic");
  await openLink(`herp:enc:${enclosure.labelCode}`);
  await dialogs.answerDialog("Discard");
  expect(screen).toHavePathname(`/enclosures/${enclosure.id}`);
});
