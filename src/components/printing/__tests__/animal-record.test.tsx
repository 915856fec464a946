import { waitFor } from "expo-router/testing-library";

import { createAnimal, deleteAnimal } from "@/state/animals/animal-writes";
import { logAnimalEvent } from "@/state/care/animal-care";
import { selectRows } from "@/state/database/record-rows";
import { createTestStore } from "@dev/database/create-test-store";
import { loadSampleCollection } from "@dev/sample-data/load-sample-collection";
import { renderApp, selectMenuItem } from "@dev/testing/render-app";
import { createTestPrinting, getPageTexts } from "@dev/testing/test-printing";

async function shareRecord(store, animal) {
  const printing = createTestPrinting();
  await renderApp(`/animals/${animal.id}`, { store, services: { printing } });
  await selectMenuItem("Share record (PDF)");
  await waitFor(() => expect(printing.sharedDocuments).toHaveLength(1));
  return getPageTexts(printing.sharedDocuments[0])[0];
}

it("names both parents, also when one was deleted", async () => {
  const store = createTestStore();
  loadSampleCollection(store);
  const [clutch] = selectRows(store, "clutch");
  const hatchling = createAnimal(store, { name: "Pip", clutchId: clutch.id });
  deleteAnimal(store, clutch.femaleId);
  expect(await shareRecord(store, hatchling)).toContain("Mother Nyx Father Atlas · Pastel");
});

it("lists weights newest first and apart from the care", async () => {
  const store = createTestStore("2027-03-03T12:00:00");
  const animal = createAnimal(store, { name: "Pip" });
  logAnimalEvent(store, animal.id, { kind: "weight", value: 52, date: "2027-02-01" });
  logAnimalEvent(store, animal.id, { kind: "weight", value: 61, date: "2027-03-01" });
  expect(await shareRecord(store, animal)).toMatch(
    /Weights .*61 g .*52 g Recent care No care has been logged/,
  );
});

it("prints a note with markup as text", async () => {
  const store = createTestStore();
  const animal = createAnimal(store, { name: "Pip" });
  logAnimalEvent(store, animal.id, { kind: "note", text: "<b>Mites</b> & shed" });
  expect(await shareRecord(store, animal)).toContain("Note · &lt;b&gt;Mites&lt;/b&gt; &amp; shed");
});
