import { createEmail, openSecondDevice, signIn, syncNow } from "../support/account";
import { chooseBackup, exportBackup } from "../support/backup";
import { expect, getVisibleText, openTab, tapButton, test } from "../support/fixtures";
import { openWithSampleCollection } from "../support/sample-data";

test("a backup restored on a fresh install reaches the account's other devices", async ({
  page,
  browser,
}) => {
  await openWithSampleCollection(page, "/settings");
  const archive = await exportBackup(page);
  const email = createEmail();
  const restoringPage = await openSecondDevice(browser, "/settings");
  await signIn(restoringPage, email);

  await tapButton(restoringPage, "Restore a backup");
  await chooseBackup(restoringPage, archive);
  await tapButton(restoringPage, "Restore");
  await tapButton(restoringPage, "Open collection");
  await expect(getVisibleText(restoringPage, "Reptile room")).toBeVisible();
  await syncNow(restoringPage);
  await restoringPage.context().close();

  const syncingPage = await openSecondDevice(browser, "/settings");
  await signIn(syncingPage, email);
  await openTab(syncingPage, "Collection");
  await expect(getVisibleText(syncingPage, "Reptile room")).toBeVisible();
  await syncingPage.context().close();
});
