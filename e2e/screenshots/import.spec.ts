import { createSampleSheet } from "../../dev/sample-data/create-sample-sheet";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { chooseSheet } from "../support/importing";

const UNTIDY_SHEET = [
  "Name;Species;Sex;Born;Weight;Bought from",
  "Juno;Royal python;0.1;03/04/2021;1,250;Expo",
  "Her Serene Highness Marmalade the Third of the Upper Shelf;Mystery skink;probably f;spring;60;",
  ";Corn snake;m;2020;;",
  "Basil;Leopard geckos;1.0;05/06/2022;64;",
].join("\n");

test("import of a tidy sheet", async ({ page }) => {
  await page.goto("/forms/import");
  await expect(getVisibleText(page, "Bring your list along")).toBeVisible();
  await captureScreen(page, "import-intro");

  await chooseSheet(page, "Choose a file", Buffer.from("Name\nZoë", "latin1"));
  await expect(getVisibleText(page, "Save it as CSV UTF-8")).toBeVisible();
  await captureScreen(page, "import-file-error");

  await chooseSheet(page, "Choose another file", createSampleSheet(60));
  await expect(page.getByRole("button", { name: "Import 60 animals" })).toBeEnabled();
  await captureScreen(page, "import-preview");

  await tapButton(page, "Import 60 animals");
  await expect(getVisibleText(page, "60 animals added")).toBeVisible();
  await captureScreen(page, "import-result");

  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", createSampleSheet(60));
  await expect(getVisibleText(page, /^Every animal in this file is already/)).toBeVisible();
  await captureScreen(page, "import-matches");
});

test("import of an untidy sheet", async ({ page }) => {
  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", UNTIDY_SHEET);
  await expect(getVisibleText(page, "Which date is “03/04/2021”?")).toBeVisible();
  await captureScreen(page, "import-questions");

  await page.getByRole("radio", { name: /Apr/ }).tap();
  await page.getByRole("radio", { name: "1250 g" }).tap();
  await getVisibleText(page, "Basil").scrollIntoViewIfNeeded();
  await captureScreen(page, "import-problems");

  await tapButton(page, /^Columns/);
  await captureScreen(page, "import-columns");
  await tapButton(page, /^Bought from/);
  await captureScreen(page, "import-column-picker");
});

test("import of a sheet without a name column", async ({ page }) => {
  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", "Nom de l’animal dans la collection;Sexe\nJuno;F");
  await expect(getVisibleText(page, /^Choose the column that holds/)).toBeVisible();
  await captureScreen(page, "import-name-required");
});

test("import while the guides download", async ({ page, context }) => {
  await context.route(`${API_URL}/**`, () => {});
  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", createSampleSheet(3));
  await expect(getVisibleText(page, /^Downloading the care guides/)).toBeVisible();
  await captureScreen(page, "import-guides-loading");
});

test("import before the guides have been downloaded", async ({ page, context }) => {
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/forms/import");
  await chooseSheet(page, "Choose a file", createSampleSheet(3));
  await expect(page.getByRole("button", { name: "Import without guides" })).toBeVisible();
  await captureScreen(page, "import-without-guides");
});
