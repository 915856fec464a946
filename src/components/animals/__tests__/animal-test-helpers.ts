import { fireEvent, screen } from "expo-router/testing-library";

import { readAnimalTimeline } from "@/state/care/event-queries";
import { getRow } from "@/state/database/record-rows";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { pressControl, renderApp } from "@dev/testing/render-app";

/** Creates Nyx, alone in an enclosure whose weekly food was due on 2027-03-01. Today is 2027-03-03. */
export function createNyx(options = {}) {
  const store = createTestStore();
  const { animals, ...records } = createTestEnclosure(store, options);
  const { id } = animals[0]!;
  return {
    ...records,
    store,
    id,
    openPage: (services = {}) => renderApp(`/animals/${id}`, { store, services }),
    readAnimal: () => getRow(store, "animal", id),
    readSchedule: () => getRow(store, "schedule", records.schedule.id),
    listEvents: () => readAnimalTimeline(store, id, 100).events,
  };
}

/** The quick bar under the sheet has a button with the same label as the sheet's field. */
export async function typeIntoSheet(label: string, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await fireEvent.changeText(
    elements.find(({ type }) => type === "TextInput")!,
    text,
  );
}

export async function enterWeight(text: string) {
  await pressControl("Weight");
  await typeIntoSheet("Weight", text);
  await pressControl("Save");
}
