import { screen } from "expo-router/testing-library";

import { pressControl, renderApp, typeText } from "@dev/testing/render-app";

async function enterSize(length, width, height) {
  await typeText("Length", length);
  await typeText("Width", width);
  await typeText("Height", height);
}

it("lists a species with a minimum of 90×45×45 cm for 90×45×60 cm", async () => {
  await renderApp("/finder");

  await enterSize("90", "45", "60");

  expect(await screen.findByLabelText("Leopard Gecko, Needs 90×45×45 cm, 1.3× room")).toBeOnTheScreen();
});

it("suggests a larger enclosure and does not list that species for 60×45×45 cm", async () => {
  await renderApp("/finder");

  await enterSize("60", "45", "45");

  expect(await screen.findByText(/Try a larger enclosure/)).toBeOnTheScreen();
  expect(screen.queryByText("Leopard Gecko")).toBeNull();
});

it("lists a near miss apart", async () => {
  await renderApp("/finder");

  await enterSize("85", "45", "45");

  expect(await screen.findByText("Enclosure slightly too small")).toBeOnTheScreen();
  expect(screen.getByLabelText("Leopard Gecko, Needs 90×45×45 cm, Too small")).toBeOnTheScreen();
});

it.each(["0", "1001", "", "1e3"])("rejects a length of %j cm", async (length) => {
  await renderApp("/finder");

  await typeText("Length", length);

  expect(await screen.findByText("Enter a size above 0 and up to 1000 cm.")).toBeOnTheScreen();
  expect(screen.queryByText("Leopard Gecko")).toBeNull();
});

it("applies the limit again when the unit changes to inches", async () => {
  await renderApp("/finder");
  await typeText("Length", "394");

  await pressControl("in");

  expect(await screen.findByText("Enter a size above 0 and up to 393.7 in.")).toBeOnTheScreen();
});

it("replaces the form with a retry when the catalog fails to load", async () => {
  await renderApp("/finder", { routes: { "GET /species/summaries": () => ({ status: 429 }) } });

  expect(await screen.findByLabelText("Try again")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Length")).toBeNull();
});
