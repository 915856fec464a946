import type { RecordData } from "../records";

type EventData = RecordData["careEvent"];

/** Returns a care event's fields, with null for each one that `fields` omits. */
export function createEventData(fields: Pick<EventData, "kind" | "at"> & Partial<EventData>): EventData {
  return {
    animalId: null,
    enclosureId: null,
    value: null,
    text: null,
    itemName: null,
    scheduleId: null,
    previousDue: null,
    ...fields,
  };
}
