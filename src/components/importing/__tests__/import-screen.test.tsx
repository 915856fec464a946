import { createTestStore } from "@dev/database/create-test-store";
import { createMemoryFiles } from "@dev/testing/memory-files";
import { pressControl, renderApp, setOnline } from "@dev/testing/render-app";
import { sql } from "drizzle-orm";
import { fireEvent, screen } from "expo-router/testing-library";

import { listAnimals } from "@/state/animals/animal-queries";
import { createAnimal } from "@/state/animals/animal-writes";

async function openSheet(content: string | Uint8Array, store = createTestStore()) {
  const files = createMemoryFiles();
  files.selectFile("animals.csv", content);
  await renderApp("/forms/import", { store, services: { files } });
  await pressControl("Choose a file");
  return store;
}

async function importOneAnimal() {
  await screen.findByRole("button", { name: "Import 1 animal", disabled: false });
  await pressControl("Import 1 animal");
  await screen.findByText("1 animal added");
}

it("writes nothing before the preview is confirmed", async () => {
  const store = await openSheet("Name,Species\nJuno,Royal python");
  expect(await screen.findByText("Ball Python")).toBeOnTheScreen();
  expect(listAnimals(store)).toEqual([]);

  await importOneAnimal();
  expect(listAnimals(store)).toMatchObject([{ name: "Juno", speciesId: "python-regius" }]);
});

it("shows a problem with its row and column", async () => {
  await openSheet("Name,Born\n\nJuno,spring");
  expect(await screen.findByText(/^Born: “spring” is not a date/)).toBeOnTheScreen();
  expect(screen.getByText("Row 3")).toBeOnTheScreen();
});

it("offers the import only after an ambiguous date is answered", async () => {
  const store = await openSheet("Name,Born\nJuno,03/04/2021");
  await screen.findByText("Which date is “03/04/2021”?");
  expect(screen.queryByLabelText("Import 1 animal")).toBeNull();

  await pressControl(/Apr/);
  await importOneAnimal();
  expect(listAnimals(store)[0]?.hatchDate).toBe("2021-04-03");
});

it("asks for the name column when no header is known", async () => {
  const store = await openSheet("Nom,Sexe\nJuno,F");
  await pressControl(/^Nom, Juno/);
  await pressControl("Name");
  await pressControl("Show preview");
  await importOneAnimal();
  expect(listAnimals(store)[0]?.name).toBe("Juno");
});

it("keeps the first row of a sheet without a header", async () => {
  await openSheet("Juno,F\nFig,M");
  await fireEvent(await screen.findByLabelText("The sheet has column names"), "valueChange", false);
  expect(await screen.findByText("Juno · Fig")).toBeOnTheScreen();
});

it("shows the animal that a row matches", async () => {
  const store = createTestStore();
  createAnimal(store, { name: "Hera", externalId: "B1" });
  await openSheet("Name,ID\nJuno,B1", store);
  expect(await screen.findByText(/Already in your collection as Hera/)).toBeOnTheScreen();
});

it("offers a row filter only when it narrows the list", async () => {
  await openSheet("Name,Born\nJuno,spring\nFig,autumn");
  await screen.findByText("Row 3");
  expect(screen.queryByRole("radio", { name: /^To check/ })).toBeNull();
});

it("filters the preview to the rows with a problem", async () => {
  await openSheet("Name,Born\nJuno,spring\nFig,2021");
  await pressControl("To check · 1");
  expect(screen.getByText("Juno")).toBeOnTheScreen();
  expect(screen.queryByText("Fig")).toBeNull();
});

it("tells how to save a file that is not UTF-8", async () => {
  await openSheet(Buffer.from("Name\nZoë", "latin1"));
  expect(await screen.findByText("Save it as CSV UTF-8")).toBeOnTheScreen();
});

it("warns while the guides are missing, and links species once they arrive", async () => {
  await setOnline(false);
  const store = await openSheet("Name,Species\nJuno,Ball Python");
  expect(await screen.findByLabelText("Import without guides")).toBeOnTheScreen();

  await setOnline(true);
  await importOneAnimal();
  expect(listAnimals(store)[0]?.speciesId).toBe("python-regius");
});

it("keeps the preview when the write fails", async () => {
  const store = await openSheet("Name\nJuno");
  store.database.run(sql`CREATE TRIGGER fail BEFORE INSERT ON animals BEGIN SELECT RAISE(FAIL, 'full'); END`);
  await pressControl("Import 1 animal");
  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Import 1 animal")).toBeOnTheScreen();
});

it("returns to the preview after an undo", async () => {
  const store = await openSheet("Name\nJuno");
  await importOneAnimal();
  await pressControl("Undo import");
  expect(await screen.findByLabelText("Import 1 animal")).toBeOnTheScreen();
  expect(listAnimals(store)).toEqual([]);
});
