import { fireEvent, screen } from "expo-router/testing-library";

import { logAnimalEvent } from "@/state/care/animal-care";
import { setSetting } from "@/state/settings";
import { failWrites } from "@dev/database/create-test-store";
import { pressControl, selectMenuItem, typeText } from "@dev/testing/render-app";

import { createNyx, enterWeight, typeIntoSheet } from "./animal-test-helpers";

describe("weight", () => {
  it("refuses 0 and saves nothing, then adds 52 to the chart", async () => {
    const nyx = createNyx();
    logAnimalEvent(nyx.store, nyx.id, { kind: "weight", value: 48, date: "2027-02-01" });
    await nyx.openPage();

    await enterWeight("0");
    expect(await screen.findByText(/^Enter a weight above 0/)).toBeOnTheScreen();
    expect(nyx.listEvents()).toHaveLength(1);

    await typeIntoSheet("Weight", "52");
    await pressControl("Save");
    expect(
      await screen.findByLabelText(/^Weight chart with 2 points, from 48 g on Feb 1, 2027 to 52 g/),
    ).toBeOnTheScreen();
  });

  it("spaces the chart's points by the time between the weights", async () => {
    const nyx = createNyx();
    for (const date of ["2027-02-01", "2027-02-02", "2027-02-11"]) {
      logAnimalEvent(nyx.store, nyx.id, { kind: "weight", value: 50, date });
    }
    await nyx.openPage();
    await fireEvent(await screen.findByText("Feb 6"), "layout", { nativeEvent: { layout: { width: 310 } } });
    const points = screen.getByLabelText(/^Weight chart/).queryAll(({ type }) => type === "RNSVGCircle");
    expect(points.map(({ props }) => Math.round(props.cx))).toEqual([5, 35, 305]);
  });

  it.each([
    ["1,5", 1.5],
    ["1,250", 1250],
    ["0.45", 0.45],
  ])("stores %s as %d g", async (text, grams) => {
    const nyx = createNyx();
    await nyx.openPage();
    await enterWeight(text);
    await screen.findByText("Weight logged for Nyx.");
    expect(nyx.listEvents()).toMatchObject([{ kind: "weight", value: grams }]);
  });

  it("never shows a small weight as 0 oz", async () => {
    const nyx = createNyx();
    logAnimalEvent(nyx.store, nyx.id, { kind: "weight", value: 0.45 });
    setSetting("weightUnit", "oz");
    await nyx.openPage();
    expect(await screen.findByLabelText("Weighed, 0.016 oz, Today")).toBeOnTheScreen();
  });

  it("saves a tenfold weight only after a confirmation", async () => {
    const nyx = createNyx();
    logAnimalEvent(nyx.store, nyx.id, { kind: "weight", value: 1250, date: "2027-02-01" });
    const { dialogs } = await nyx.openPage();

    await enterWeight("12500");
    expect((await dialogs.findDialog()).title).toBe("Is 12,500 g right?");
    await dialogs.answerDialog(null);
    expect(nyx.listEvents()).toHaveLength(1);

    await pressControl("Save");
    await dialogs.answerDialog("Save weight");
    expect(nyx.listEvents()[0]).toMatchObject({ value: 12500 });
  });
});

describe("meals", () => {
  it("logs one meal for a double tap and moves the food task on", async () => {
    const nyx = createNyx({ nextDue: "2027-03-05" });
    await nyx.openPage();
    await pressControl("Fed");
    await pressControl("Fed");
    expect(await screen.findByText("Fed Nyx. Next on Mar 10.")).toBeOnTheScreen();
    expect(nyx.listEvents()).toHaveLength(1);
  });

  it("logs a second meal later that day after asking", async () => {
    const nyx = createNyx();
    const { dialogs } = await nyx.openPage();
    await pressControl("Fed");
    nyx.store.setNow("2027-03-03T18:00:00");
    await pressControl("Fed");
    await dialogs.answerDialog("Log another");
    expect(nyx.listEvents()).toHaveLength(2);
  });

  it("undoes a meal and its effect on the food task", async () => {
    const nyx = createNyx();
    await nyx.openPage();
    await pressControl("Fed");
    await pressControl("Undo");
    expect(nyx.listEvents()).toEqual([]);
    expect(nyx.readSchedule().nextDue).toBe("2027-03-01");
  });

  it("keeps the last meal when one is refused", async () => {
    const nyx = createNyx();
    logAnimalEvent(nyx.store, nyx.id, { kind: "fed", date: "2027-02-22" });
    await nyx.openPage();
    await selectMenuItem("Log a refused meal");
    expect(await screen.findByLabelText("Refused, Today")).toBeOnTheScreen();
    expect(screen.getByText("9 days ago")).toBeOnTheScreen();
  });

  it("adds an earlier meal with its own food", async () => {
    const nyx = createNyx({ itemName: "Small rat" });
    await nyx.openPage();
    await pressControl("Add entry");
    await typeText("Food", "Quail");
    await typeText("Date", "2027-02-20");
    await pressControl("Save");
    expect(await screen.findByLabelText("Fed, Quail, Feb 20")).toBeOnTheScreen();
  });
});

it("logs a shed in one tap", async () => {
  await createNyx().openPage();
  await pressControl("Shed");
  expect(await screen.findByLabelText("Shed, Today")).toBeOnTheScreen();
});

it("adds a note to the timeline", async () => {
  await createNyx().openPage();
  await pressControl("Note");
  await typeIntoSheet("Note", "Eyes are blue");
  await pressControl("Save");
  expect(await screen.findByLabelText("Note, Eyes are blue, Today")).toBeOnTheScreen();
});

describe("a failed write", () => {
  it("keeps the typed note and shows an error", async () => {
    const nyx = createNyx();
    await nyx.openPage();
    await pressControl("Note");
    await typeIntoSheet("Note", "Eyes are blue");
    failWrites(nyx.store);
    await pressControl("Save");
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Eyes are blue")).toBeOnTheScreen();
  });

  it("shows an error after a tap on Fed", async () => {
    const nyx = createNyx();
    await nyx.openPage();
    failWrites(nyx.store);
    await pressControl("Fed");
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });
});
