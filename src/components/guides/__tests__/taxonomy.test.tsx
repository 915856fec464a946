import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "@dev/testing/render-app";

async function openPythons() {
  await renderApp("/taxonomy");
  await pressControl("Reptiles, Reptilia, 3 species");
  await pressControl("Lizards and snakes, Squamata, 3 species");
  await pressControl("Pythons, Pythonidae, 1 species");
}

it("lists the species of a family after drilling down from class and order", async () => {
  await openPythons();

  expect(await screen.findByLabelText("Ball Python, Python regius")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Boa Constrictor, Boa constrictor")).toBeNull();
});

it("returns to an ancestor through the breadcrumbs", async () => {
  await openPythons();

  await pressControl("Reptilia");

  expect(await screen.findByLabelText("Lizards and snakes, Squamata, 3 species")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Ball Python, Python regius")).toBeNull();
});

it("opens an ancestor of a family that was opened by a link", async () => {
  await renderApp("/taxonomy?taxonId=pythonidae");

  await pressControl("Squamata");

  expect(await screen.findByLabelText("Boas, Boidae, 1 species")).toBeOnTheScreen();
});
