import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { captureRef } from "react-native-view-shot";

import { createEnclosure, createRoom } from "@/state/collection/layout-writes";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { generateCollection } from "@dev/sample-data/generate-collection";
import { loadSampleCollection } from "@dev/sample-data/load-sample-collection";
import { createMemoryFiles } from "@dev/testing/memory-files";
import { pressControl, renderApp } from "@dev/testing/render-app";
import { createTestPrinting, getPageTexts } from "@dev/testing/test-printing";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const GECKO_LABEL = "Desert vivarium, Leopard Gecko";

async function renderLabels({
  url = "/labels",
  store = createSampleStore(),
  printing = createTestPrinting(),
} = {}) {
  const files = createMemoryFiles();
  await renderApp(url, { store, services: { files, printing } });
  return { files, printing };
}

function createSampleStore() {
  const store = createTestStore();
  loadSampleCollection(store);
  return store;
}

function createTubStore(tubCount) {
  const store = createTestStore();
  generateCollection(store, { seed: 1, animalCount: tubCount, eventCount: 0 });
  return store;
}

async function toggleLabel(name) {
  await fireEvent.press(await screen.findByRole("checkbox", { name }));
}

async function sharePdf(printing) {
  await pressControl(/^PDF/);
  await waitFor(() => expect(printing.sharedDocuments).toHaveLength(1));
  return printing.sharedDocuments[0];
}

it("offers to add an enclosure when there is none", async () => {
  await renderLabels({ store: createTestStore() });
  expect(await screen.findByLabelText("Add an enclosure")).toBeOnTheScreen();
});

it("selects a whole rack, less one deselected tub", async () => {
  const { printing } = await renderLabels();
  await pressControl("All labels in Rack A");
  await toggleLabel("Rack A · A2, Ball Python");
  const [text] = getPageTexts(await sharePdf(printing));
  expect(text.match(/(?<=Rack A · )A\d/g)).toEqual(["A1", "A3", "A4", "A5", "A6"]);
});

it("selects a whole room", async () => {
  await renderLabels();
  await pressControl("All labels in Living room");
  expect(screen.getByLabelText("PDF (2)")).toBeOnTheScreen();
});

it("prints in route order, whatever the order of selection", async () => {
  const { printing } = await renderLabels();
  await toggleLabel(GECKO_LABEL);
  await toggleLabel("Rack A · A1, Ball Python");
  expect(getPageTexts(await sharePdf(printing))[0]).toMatch(/^Rack A · A1 .* Desert vivarium/);
});

it("opens with only the linked enclosure, and keeps it selected among all", async () => {
  const store = createSampleStore();
  const { enclosure } = createTestEnclosure(store, { enclosureName: "Quarantine" });
  await renderLabels({ url: `/labels?enclosureId=${enclosure.id}`, store });
  expect(await screen.findByRole("checkbox", { name: "Quarantine" })).toBeChecked();
  expect(screen.queryByRole("checkbox", { name: GECKO_LABEL })).toBeNull();

  await pressControl("Show all enclosures");
  expect(screen.getByRole("checkbox", { name: GECKO_LABEL })).toBeOnTheScreen();
  expect(screen.getByLabelText("PDF (1)")).toBeOnTheScreen();
});

it("continues on a second sheet after a late start position", async () => {
  const { printing } = await renderLabels({ store: createTubStore(25) });
  await pressControl("Letter");
  await pressControl("All labels in Room 1");
  await pressControl("Label 8");
  const pageTexts = getPageTexts(await sharePdf(printing));
  expect(pageTexts.map((text) => text.match(/Tub \d+/g).length)).toEqual([23, 2]);
});

it("starts at the first label again on another stock", async () => {
  await renderLabels();
  await pressControl("Label 20");
  await pressControl("Vivarium");
  expect(screen.getByText("Start at label 1")).toBeOnTheScreen();
});

it("prints a name with markup as text", async () => {
  const store = createTestStore();
  const roomId = createRoom(store, { name: "Study" }).id;
  const { id } = createEnclosure(store, { roomId, rackId: null }, { name: '<img src=x> & "Bob"' });
  const { printing } = await renderLabels({ url: `/labels?enclosureId=${id}`, store });
  expect(getPageTexts(await sharePdf(printing))[0]).toContain("&lt;img src=x&gt; &amp; &quot;Bob&quot;");
});

it("asks for a selection before exporting", async () => {
  const { printing } = await renderLabels();
  await pressControl("PDF");
  expect(screen.getByText("Choose at least one label first.")).toBeOnTheScreen();
  expect(printing.sharedDocuments).toEqual([]);
});

it("reports a failed export and keeps the selection", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  await renderLabels({ printing: { sharePdf: () => Promise.reject(new Error("Disk full")) } });
  await toggleLabel(GECKO_LABEL);
  await pressControl("PDF (1)");
  expect(await screen.findByText(/^The file could not be made/)).toBeOnTheScreen();
  expect(screen.getByLabelText("PDF (1)")).toBeEnabled();
});

it("shares the captured labels as a PNG file", async () => {
  captureRef.mockResolvedValue(Buffer.from([137, 80, 78, 71]).toString("base64"));
  const { files } = await renderLabels();
  await toggleLabel(GECKO_LABEL);
  await pressControl("Image");
  await fireEvent(screen.getByTestId("label-image", { includeHiddenElements: true }), "layout");
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(files.sharedFiles).toEqual([
    { name: "Scute-labels.png", mimeType: "image/png", bytes: Buffer.from([137, 80, 78, 71]) },
  ]);
});

it("refuses an image of more labels than one sheet holds", async () => {
  await renderLabels({ store: createTubStore(11) });
  await pressControl("Letter");
  await pressControl("Vivarium");
  await pressControl("All labels in Room 1");
  await pressControl("Image");
  expect(screen.getByText(/^An image holds up to 10 labels/)).toBeOnTheScreen();
});
