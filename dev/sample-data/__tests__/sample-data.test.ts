import { getDayProgress } from "@/domain/care/tasks";
import { readTasks } from "@/state/care/task-queries";
import { selectRows } from "@/state/database/record-rows";

import { createTestStore } from "../../database/create-test-store";
import { generateCollection } from "../generate-collection";
import { loadSampleCollection } from "../load-sample-collection";

function generateEvents(seed) {
  const store = createTestStore();
  generateCollection(store, { seed, animalCount: 30, eventCount: 200 });
  return selectRows(store, "careEvent");
}

it("generates the same events from the same seed only", () => {
  expect(generateEvents(1)).toHaveLength(200);
  expect(generateEvents(1)).toEqual(generateEvents(1));
  expect(generateEvents(1)).not.toEqual(generateEvents(2));
});

it("loads a sample collection in the middle of its day", () => {
  const store = createTestStore("2027-03-03T12:00:00");
  loadSampleCollection(store);
  expect(getDayProgress(readTasks(store), "2027-03-03")).toEqual({
    remainingCount: 5,
    doneCount: 3,
    overdueCount: 1,
    roomCount: 2,
  });
});
