import { screen, waitFor } from "expo-router/testing-library";

import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { pressControl, renderApp, typeText } from "@dev/testing/render-app";
import { createTestPrinting, getPageTexts } from "@dev/testing/test-printing";

async function renderChecklist() {
  const store = createTestStore("2027-03-03T12:00:00");
  createTestEnclosure(store, { itemName: "Small rat", intervalDays: 7, nextDue: "2027-03-08" });
  const printing = createTestPrinting();
  await renderApp("/forms/checklist", { store, services: { printing } });
  return printing;
}

it("counts the tasks of the chosen days", async () => {
  await renderChecklist();
  await typeText("Last day", "2027-03-22");
  expect(await screen.findByText("3 tasks fall on these days.")).toBeOnTheScreen();
});

it("shares the tasks with the note as text", async () => {
  const printing = await renderChecklist();
  await typeText("Note for the sitter", "Keep the room <25 °C");
  await pressControl("Share PDF");
  await waitFor(() => expect(printing.sharedDocuments).toHaveLength(1));
  expect(getPageTexts(printing.sharedDocuments[0])).toEqual([
    expect.stringMatching(/Keep the room &lt;25 °C .* Study Vivarium Nyx Food Small rat/),
  ]);
});

it("shares nothing when no task is due", async () => {
  const printing = await renderChecklist();
  await typeText("Last day", "2027-03-05");
  await pressControl("Share PDF");
  expect(await screen.findByText(/^Nothing is due on these days/)).toBeOnTheScreen();
  expect(printing.sharedDocuments).toEqual([]);
});

it("rejects a last day before the first", async () => {
  await renderChecklist();
  await typeText("First day", "2027-04-01");
  await pressControl("Share PDF");
  expect(await screen.findByText("The last day cannot be before the first day.")).toBeOnTheScreen();
});
