import { HATCHED, INCUBATING } from "../../dev/testing/clutch-fixtures";
import { captureScreen, scrollScreen } from "../support/capture-screen";
import { openBreeding } from "../support/clutches";
import { expect, getVisibleText, openTab, selectMenuItem, tapButton, test } from "../support/fixtures";

const GECKO = { speciesId: "eublepharis-macularius", speciesName: "Leopard Gecko" };
const BOA = { speciesId: "boa-imperator", speciesName: "Common Boa", isLiveBirth: true };
const CLUTCHES = [
  { ...INCUBATING, fertileCount: 7 },
  {
    ...GECKO,
    femaleName: "Mango",
    maleName: "Saffron",
    laidOn: "2027-01-05",
    eggCount: 2,
    incubationTempC: 28,
  },
  { ...BOA, femaleName: "Luna", maleName: "Orion" },
  { ...HATCHED, femaleName: "Juniper", maleName: "Cedar", fertileCount: 7, hatchlingCount: 6 },
];

test("breeding list and clutch", async ({ page }) => {
  await openBreeding(page, CLUTCHES);
  await captureScreen(page, "breeding");
  await tapButton(page, /^Nyx × Atlas/);
  await captureScreen(page, "clutch");
  await tapButton(page, /^Edit eggs/);
  await page.getByRole("textbox", { name: "Fertile eggs" }).fill("9");
  await tapButton(page, "Save");
  await captureScreen(page, "clutch-eggs-error");
  await page.getByRole("textbox", { name: "Fertile eggs" }).fill("7");
  await tapButton(page, "Save");
  await selectMenuItem(page, "More actions", "Edit clutch");
  await captureScreen(page, "clutch-edit");
  await tapButton(page, "Cancel");
  await selectMenuItem(page, "More actions", "Mark as failed");
  await captureScreen(page, "clutch-failed");
});

test("live birth, and a hatch on Today", async ({ page }) => {
  await openBreeding(page, CLUTCHES);
  await tapButton(page, /^Luna × Orion/);
  await captureScreen(page, "clutch-live-birth");
  await openTab(page, "Today");
  await captureScreen(page, "today-hatching");
});

test("young", async ({ page }) => {
  await openBreeding(page, CLUTCHES);
  await tapButton(page, /^Juniper × Cedar/);
  await tapButton(page, "Add young to collection");
  await page.getByRole("textbox", { name: "How many" }).fill("4");
  await captureScreen(page, "clutch-add-young");
  await tapButton(page, "Add");
  await captureScreen(page, "clutch-hatched");
  await selectMenuItem(page, "More actions", "Edit clutch");
  await page.getByRole("textbox", { name: "Hatchlings" }).fill("3");
  await tapButton(page, "Save");
  await captureScreen(page, "clutch-excess-young");
  await scrollScreen(page, 900);
  await captureScreen(page, "clutch-young");
  await tapButton(page, /^Juniper 2027 #1/);
  await scrollScreen(page, 500);
  await captureScreen(page, "animal-parents");
});

test("breeding from empty to a clutch with long names", async ({ page }) => {
  await openBreeding(page, []);
  await expect(getVisibleText(page, "No clutches yet")).toBeVisible();
  await captureScreen(page, "breeding-empty");
  await tapButton(page, "New pairing");
  await tapButton(page, "Save");
  await captureScreen(page, "pairing-error");
  await tapButton(page, "Female: Not set");
  await captureScreen(page, "pairing-no-females");
  await openBreeding(page, [
    {
      ...INCUBATING,
      eggCount: 34,
      femaleName: "Lady Wilhelmina of the north window",
      maleName: "Sir Reginald",
    },
    ...CLUTCHES,
  ]);
  await tapButton(page, "New pairing");
  await tapButton(page, "Female: Not set");
  await page.getByRole("radio", { name: /^Mango/ }).tap();
  await tapButton(page, "Male: Not set");
  await captureScreen(page, "pairing-males");
  await page.getByRole("radio", { name: /^Saffron/ }).tap();
  await captureScreen(page, "pairing");
  await tapButton(page, "Save");
  await captureScreen(page, "breeding-long-names");
  await tapButton(page, /^Lady Wilhelmina/);
  await captureScreen(page, "clutch-long-names");
});
