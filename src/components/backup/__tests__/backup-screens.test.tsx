import { sql } from "drizzle-orm";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createMemoryFiles } from "@dev/testing/memory-files";
import { pressControl, renderApp } from "@dev/testing/render-app";
import { listAnimals } from "@/state/animals/animal-queries";
import { deleteAnimal } from "@/state/animals/animal-writes";
import { createDevice, editJsonEntry, exportBytes } from "@/state/backup/__tests__/backup-test-helpers";

const crashReporter = { sendsReports: true, reportError: () => undefined };

// renderApp installs fake timers, on which an export outside of it would wait forever.
beforeEach(() => jest.useRealTimers());

async function createBackup() {
  const device = createDevice();
  const [animal] = createTestEnclosure(device.store).animals;
  return { store: device.store, animal, bytes: await exportBytes(device) };
}

async function chooseBackup(content, store = createDevice().store) {
  const files = createMemoryFiles();
  files.selectFile("backup.zip", content);
  await renderApp("/restore", { store, services: { files, crashReporter } });
  await pressControl("Choose backup file");
  return store;
}

describe("export", () => {
  it("opens from Settings and shares a file named after today", async () => {
    const files = createMemoryFiles();
    await renderApp("/settings", { services: { files } });

    await pressControl("Export data, Not exported yet");
    await pressControl("Export backup");

    await waitFor(() => expect(files.sharedFiles).toMatchObject([{ name: "scute-backup-2027-03-03.zip" }]));
  });

  it("shows the date of the last export", async () => {
    await renderApp("/backup", { services: { files: createMemoryFiles() } });

    await pressControl("Export backup");

    expect(await screen.findByText(/^Last export on .*2027/)).toBeOnTheScreen();
  });

  it("says so when the file cannot be written", async () => {
    const createOutputFile = () => ({
      appendBytes: () => Promise.reject(new Error("ENOSPC")),
      share: jest.fn(),
    });
    await renderApp("/backup", {
      services: { files: { ...createMemoryFiles(), createOutputFile }, crashReporter },
    });

    await pressControl("Export backup");

    expect(await screen.findByText(/could not be made/)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("previews the counts before it changes anything", async () => {
    const store = await chooseBackup((await createBackup()).bytes);

    expect(await screen.findByLabelText("1 animal")).toBeOnTheScreen();
    expect(listAnimals(store)).toEqual([]);
  });

  it("restores after confirmation", async () => {
    const store = await chooseBackup((await createBackup()).bytes);

    await pressControl("Restore");

    expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
    expect(listAnimals(store)).toHaveLength(1);
  });

  it("offers no restore when the backup would change nothing", async () => {
    const { store, bytes } = await createBackup();

    await chooseBackup(bytes, store);

    expect(await screen.findByText(/nothing new in this backup/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Restore")).toBeNull();
  });

  it("brings back a deleted animal on request", async () => {
    const { store, animal, bytes } = await createBackup();
    deleteAnimal(store, animal.id);
    await chooseBackup(bytes, store);

    await fireEvent(await screen.findByLabelText("Bring back deleted records"), "valueChange", true);
    await pressControl("Restore");

    await screen.findByText("Backup restored");
    expect(listAnimals(store)).toHaveLength(1);
  });

  it("warns of an invalid record", async () => {
    const { bytes } = await createBackup();

    await chooseBackup(
      editJsonEntry(bytes, "records/animal-0001.json", ([animal]) => (animal.data.sex = "?")),
    );

    expect(await screen.findByText(/1 record or photo in this file is not valid/)).toBeOnTheScreen();
  });

  it("names the cause when the file is truncated", async () => {
    await chooseBackup((await createBackup()).bytes.slice(0, 500));

    expect(await screen.findByText(/the file was cut short/)).toBeOnTheScreen();
  });

  it("names the cause when the format is newer", async () => {
    const { bytes } = await createBackup();

    await chooseBackup(editJsonEntry(bytes, "manifest.json", (manifest) => manifest.version++));

    expect(await screen.findByText(/made by a newer version of Scute/)).toBeOnTheScreen();
  });

  it("offers to finish a restore that a full disk interrupted", async () => {
    const store = await chooseBackup((await createBackup()).bytes);
    store.database.run(
      sql`CREATE TRIGGER disk_full BEFORE INSERT ON animals BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await pressControl("Restore");
    await screen.findByText("The restore has not finished");
    store.database.run(sql`DROP TRIGGER disk_full`);

    await pressControl("Finish restoring");

    await screen.findByText("Backup restored");
    expect(listAnimals(store)).toHaveLength(1);
  });
});
