import { render, screen } from "@testing-library/react-native";
import { range } from "es-toolkit/math";

import { createSpecies } from "@dev/testing/guide-fixtures";

import { HabitatScene } from "../habitat-scene";
import { composeScene } from "../scene-composition";
import { getSpeciesScene } from "../species-scene";

const GECKO_SCENE = { habitat: "rainforest", silhouette: "gecko", activityPeriod: "nocturnal" };

it.each([
  ["ambystoma-mexicanum", "ambystomatidae", "salamanders", "aquatic", "axolotl"],
  ["triturus-cristatus", "salamandridae", "salamanders", "semi_aquatic", "newt"],
  ["acontias-percivali", "scincidae", "skinks", "burrowing", "leglessLizard"],
  ["lialis-burtonis", "pygopodidae", "other", "terrestrial", "leglessLizard"],
  ["herpele-squalostoma", "herpelidae", "other", "burrowing", "caecilian"],
  ["trachemys-scripta", "emydidae", "turtles_and_tortoises", "semi_aquatic", "pondTurtle"],
  ["testudo-hermanni", "testudinidae", "turtles_and_tortoises", "terrestrial", "tortoise"],
  ["morelia-viridis", "pythonidae", "snakes", "arboreal", "treeSnake"],
  ["python-regius", "pythonidae", "snakes", "terrestrial", "coiledSnake"],
])("selects the silhouette that matches %s", (id, familyId, group, lifestyle, silhouette) => {
  expect(getSpeciesScene(createSpecies({ id, familyId, group, lifestyle })).silhouette).toBe(silhouette);
});

it("composes equal scenes from equal seeds", () => {
  expect(composeScene({ ...GECKO_SCENE, seed: "a" })).toEqual(composeScene({ ...GECKO_SCENE, seed: "a" }));
});

it("composes a different scene for each of 20 species with one habitat and silhouette", () => {
  const scenes = range(20).map((index) => composeScene({ ...GECKO_SCENE, seed: `gecko-${index}` }));
  expect(new Set(scenes.map((scene) => JSON.stringify(scene))).size).toBe(20);
});

it("gives each instance its own gradient id", async () => {
  await render(
    <>
      <HabitatScene {...GECKO_SCENE} />
      <HabitatScene {...GECKO_SCENE} />
    </>,
  );
  const gradients = screen.container.queryAll(({ type }) => type === "RNSVGLinearGradient");
  expect(new Set(gradients.map(({ props }) => props.name)).size).toBe(2);
});
