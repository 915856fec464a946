import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Linking } from "react-native";

import { deleteContainer } from "@/state/collection/layout-deletion";
import { updateRecord } from "@/state/database/record-writes";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { pressControl, renderApp, typeText } from "@dev/testing/render-app";
import { createTestPermission, createTestPhotos } from "@dev/testing/test-photos";
import { createTestPrinting, getPageTexts } from "@dev/testing/test-printing";

const UNKNOWN_LABEL = "Label not in your collection";

// expo-router's testing library mocks expo-linking, so the mocked module is the one to observe.
const getLinkingUrl = jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL");
const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

function createCollection() {
  const store = createTestStore();
  const { enclosure: first } = createTestEnclosure(store, {
    enclosureName: "Desert",
    animalNames: ["Mango"],
  });
  const { enclosure: second } = createTestEnclosure(store, {
    enclosureName: "Jungle",
    animalNames: ["Pico"],
  });
  return { store, first, second };
}

function queryCamera() {
  return screen.container.queryAll(({ props }) => !!props.onBarcodeScanned)[0];
}

async function findCamera() {
  await waitFor(() => expect(queryCamera()).toBeDefined());
  return queryCamera();
}

/** Reports `data` on consecutive frames. The bounds differ, so expo-camera does not merge the events. */
async function scanCode(data, frameCount = 1) {
  const { onBarcodeScanned } = (await findCamera()).props;
  await act(async () => {
    for (let x = 0; x < frameCount; x++)
      onBarcodeScanned({ nativeEvent: { type: "qr", data, bounds: { x } } });
  });
}

async function expectEnclosureOpen(enclosure) {
  await waitFor(() => expect(screen).toHavePathname(`/enclosures/${enclosure.id}`));
}

async function goBack() {
  await act(async () => router.back());
}

describe("scanning", () => {
  it("shows the animals of the enclosure whose label was printed", async () => {
    const { store, first } = createCollection();
    const printing = createTestPrinting();
    await renderApp(`/labels?enclosureId=${first.id}`, { store, services: { printing } });
    await pressControl("PDF (1)");
    await waitFor(() => expect(printing.sharedDocuments).toHaveLength(1));
    const [printedCode] = getPageTexts(printing.sharedDocuments[0])[0].match(/\w{10}$/);

    await act(async () => router.push("/scan"));
    await scanCode(`herp:enc:${printedCode}`);
    await expectEnclosureOpen(first);
    expect(screen.getByText("Mango")).toBeOnTheScreen();
    expect(screen.queryByText("Pico")).toBeNull();
  });

  it.each(["https://example.com/menu", "herp:enc:0000000000"])(
    "says that %s is not in the collection",
    async (data) => {
      await renderApp("/scan", createCollection());
      await scanCode(data);
      expect(screen.getByText(UNKNOWN_LABEL)).toBeOnTheScreen();
    },
  );

  it("does not open a deleted enclosure", async () => {
    const store = createTestStore();
    const { enclosure } = createTestEnclosure(store, { animalNames: [] });
    deleteContainer(store, "enclosure", enclosure.id);
    await renderApp("/scan", { store });
    await scanCode(`herp:enc:${enclosure.labelCode}`);
    expect(screen.getByText(UNKNOWN_LABEL)).toBeOnTheScreen();
  });

  it("opens a code once for 30 frames, and another after going back", async () => {
    const { store, first, second } = createCollection();
    await renderApp("/scan", { store });
    await scanCode(`herp:enc:${first.labelCode}`, 30);
    await expectEnclosureOpen(first);
    await goBack();
    expect(screen).toHavePathname("/scan");

    await scanCode(`herp:enc:${second.labelCode}`);
    await expectEnclosureOpen(second);
  });

  it("reopens the label that is still in view only after a delay", async () => {
    const { store, first } = createCollection();
    await renderApp("/scan", { store });
    await scanCode(`herp:enc:${first.labelCode}`);
    await goBack();
    await scanCode(`herp:enc:${first.labelCode}`);
    expect(screen).toHavePathname("/scan");

    await act(() => jest.advanceTimersByTimeAsync(3000));
    await scanCode(`herp:enc:${first.labelCode}`);
    await expectEnclosureOpen(first);
  });

  it("offers both enclosures that share a code", async () => {
    const { store, first, second } = createCollection();
    updateRecord(store, "enclosure", second.id, { labelCode: first.labelCode });
    await renderApp("/scan", { store });
    await scanCode(`herp:enc:${first.labelCode}`);
    expect(await screen.findByLabelText("Desert, Study · Mango")).toBeOnTheScreen();
    await pressControl("Jungle, Study · Pico");
    await expectEnclosureOpen(second);
  });
});

describe("the camera", () => {
  it("is unmounted while another screen is on top", async () => {
    await renderApp("/scan");
    await findCamera();
    await act(async () => router.push("/labels"));
    expect(queryCamera()).toBeUndefined();
  });

  it("turns its torch on", async () => {
    await renderApp("/scan");
    await pressControl("Turn the torch on");
    expect((await findCamera()).props.enableTorch).toBe(true);
  });

  it("offers typing when it does not start", async () => {
    await renderApp("/scan");
    await fireEvent(await findCamera(), "mountError", { nativeEvent: { message: "In use" } });
    expect(screen.getByText("The camera did not start")).toBeOnTheScreen();
    expect(screen.getByLabelText("Type the code")).toBeOnTheScreen();
  });
});

describe("with the camera denied", () => {
  async function submitCode(store, code) {
    const photos = createTestPhotos({ cameraPermission: createTestPermission("denied") });
    await renderApp("/scan", { store, services: { photos } });
    await screen.findByText("Camera is off");
    await pressControl("Type the code");
    await typeText("Label code", code);
    await pressControl("Open enclosure");
  }

  it("opens the enclosure of a typed code", async () => {
    const { store, first } = createCollection();
    await submitCode(store, first.labelCode.toLowerCase());
    await expectEnclosureOpen(first);
  });

  it.each([
    ["ABC", "A label code has 10 letters and digits."],
    ["0000000000", UNKNOWN_LABEL],
  ])("shows the reason for refusing %s", async (code, expectedMessage) => {
    await submitCode(createCollection().store, code);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("a label link", () => {
  /** Without an initial URL, expo-router asks the system: expo-linking on iOS, React Native on Android. */
  async function launchWithUrl(url, store) {
    getLinkingUrl.mockReturnValue(url);
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
    await renderApp(null, { store });
  }

  it("opens the enclosure on a cold start, above Collection", async () => {
    const { store, first } = createCollection();
    await launchWithUrl(`herp:enc:${first.labelCode}`, store);
    await expectEnclosureOpen(first);
    await goBack();
    expect(screen).toHavePathname("/collection");
  });

  it("opens the enclosure while the app runs", async () => {
    const { store, first } = createCollection();
    await renderApp("/settings", { store });
    const [, handleUrl] = addLinkListener.mock.lastCall;
    await act(() => handleUrl({ url: `herp:enc:${first.labelCode}` }));
    await expectEnclosureOpen(first);
  });

  it("says when its code is unknown", async () => {
    await launchWithUrl("herp:enc:0000000000", createTestStore());
    expect(await screen.findByText(UNKNOWN_LABEL)).toBeOnTheScreen();
  });
});
