import { act, fireEvent, screen } from "expo-router/testing-library";

import { completeTasks } from "@/state/care/task-actions";
import { createTestEnclosure } from "@dev/database/create-test-enclosure";
import { createTestStore } from "@dev/database/create-test-store";
import { createFakePush } from "@dev/push/fake-push";
import { renderApp, typeText } from "@dev/testing/render-app";

const waitForRebuild = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function setReminderSwitch(isOn) {
  await fireEvent(screen.getByLabelText("Daily reminder"), "valueChange", isOn);
  await waitForRebuild();
}

async function renderSettings(push = createFakePush()) {
  const store = createTestStore("2027-03-03T12:00:00");
  const { schedule } = createTestEnclosure(store);
  await renderApp("/settings", { store, services: { push } });
  return { store, schedule, push };
}

it("asks for permission only when reminders are turned on", async () => {
  const { push } = await renderSettings();
  await waitForRebuild();
  expect(push.getPromptCount()).toBe(0);
  await setReminderSwitch(true);
  expect(push.getPromptCount()).toBe(1);
});

it("schedules the summary at the chosen time", async () => {
  const { push } = await renderSettings();
  await setReminderSwitch(true);
  await typeText("Reminder time", "20:30");
  await waitForRebuild();
  expect(push.getScheduledMessages()[0]).toEqual({
    deliverAt: new Date("2027-03-03T20:30:00"),
    title: "1 care task due",
    body: "Food: 1",
  });
});

it("moves the first reminder when the task is completed", async () => {
  const { push, store, schedule } = await renderSettings();
  await setReminderSwitch(true);
  await act(async () => void completeTasks(store, [schedule.id]));
  await waitForRebuild();
  expect(push.getScheduledMessages()[0].deliverAt).toEqual(new Date("2027-03-10T18:00:00"));
});

it("cancels every reminder when they are turned off", async () => {
  const { push } = await renderSettings();
  await setReminderSwitch(true);
  await setReminderSwitch(false);
  expect(push.getScheduledMessages()).toEqual([]);
});

it("links to the system settings when permission is refused", async () => {
  await renderSettings(createFakePush({ isAllowed: false }));
  await setReminderSwitch(true);
  expect(screen.getByText(/Notifications are turned off for Scute/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("opens Today from a reminder", async () => {
  const { push } = await renderSettings();
  await act(async () => push.emitDueTaskMessage());
  expect(screen).toHavePathname("/today");
});

it("opens Today when a reminder launches the app", async () => {
  const push = createFakePush();
  push.emitDueTaskMessage();
  await renderApp("/", { services: { push } });
  await waitForRebuild();
  expect(screen).toHavePathname("/today");
  expect(screen.getByText("Nothing due")).toBeOnTheScreen();
});
