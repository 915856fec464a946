import { range } from "es-toolkit/math/range";

import type { ActivityPeriod, Habitat } from "@/api/generated-types";
import type { SeededRandom } from "@/utils/seeded-random";

import {
  drawAcacia,
  drawConifer,
  drawEllipse,
  drawFan,
  drawFrond,
  drawLeaf,
  drawPalm,
  drawPolygon,
  drawReeds,
  drawRidge,
  drawStar,
  type Point,
  SCENE_EXTENT,
} from "./scene-shapes";

/** One SVG path per depth, from the horizon forward. `highlights` lies on the far and middle layers. */
export type Backdrop = { far: string; middle: string; highlights?: string; near: string };

/** Plants stand at these distances from the center, which leaves the animal clear. */
const PLANT_OFFSETS = [134, 196, 310, 440, 620];

function getBetween(random: SeededRandom, minimum: number, maximum: number): number {
  return minimum + random.getInteger(maximum - minimum + 1);
}

/** Returns points across the scene that alternate between `baseY` and up to `height` above it. */
function createRidgePoints(random: SeededRandom, baseY: number, height: number, step: number): Point[] {
  const startX = -SCENE_EXTENT - random.getInteger(2 * step);
  return range(startX, SCENE_EXTENT + step, step).map((x, index) => [
    x,
    baseY - (height * (index % 2 === 0 ? getBetween(random, 60, 100) : getBetween(random, 0, 25))) / 100,
  ]);
}

/** Draws a plant at each of `offsets` to the left and right. `side` is -1 on the left and 1 on the right. */
function drawOnBothSides(
  random: SeededRandom,
  baseY: number,
  [minimumHeight, maximumHeight]: [number, number],
  drawPlant: (base: Point, height: number, side: number) => string,
  offsets = PLANT_OFFSETS,
): string {
  return offsets
    .flatMap((offset) =>
      [-1, 1].map((side) => {
        const x = side * offset * (1 + getBetween(random, -6, 10) / 100);
        return drawPlant([x, baseY], getBetween(random, minimumHeight, maximumHeight), side);
      }),
    )
    .join("");
}

function drawGround(random: SeededRandom): string {
  return drawRidge("hills", createRidgePoints(random, 290, 18, 190));
}

function drawSnowCaps(peaks: Point[]): string {
  return range(2, peaks.length - 1, 2)
    .map((index) => {
      const [x, y] = peaks[index]!;
      const getSlopePoint = ([endX, endY]: Point): Point => [x + (endX - x) * 0.4, y + (endY - y) * 0.4];
      const [left, right] = [getSlopePoint(peaks[index - 1]!), getSlopePoint(peaks[index + 1]!)];
      return drawPolygon(
        [x, y],
        right,
        [x + 10, right[1] - 7],
        [x + 1, right[1] + 4],
        [x - 9, left[1] - 7],
        left,
      );
    })
    .join("");
}

export const BACKDROP_BUILDERS: Record<Habitat, (random: SeededRandom) => Backdrop> = {
  desert: (random) => ({
    far: drawRidge("dunes", createRidgePoints(random, 242, 44, 130)),
    middle: drawRidge("dunes", createRidgePoints(random, 272, 36, 170)),
    near:
      drawGround(random) +
      drawOnBothSides(
        random,
        290,
        [36, 62],
        (base, length) => drawFan(base, { leafCount: 9, spread: 140, length, width: 5 }),
        [138, 330, 560],
      ),
  }),
  savanna: (random) => ({
    far: drawRidge("hills", createRidgePoints(random, 238, 26, 160)),
    middle:
      drawRidge("hills", createRidgePoints(random, 260, 12, 220)) +
      drawOnBothSides(random, 252, [48, 98], drawAcacia, [152, 300, 470, 680]),
    near:
      drawGround(random) +
      drawOnBothSides(random, 292, [34, 56], (base, length) =>
        drawFan(base, { leafCount: 7, spread: 70, length, width: 3 }),
      ),
  }),
  rainforest: (random) => ({
    far: drawRidge("canopy", createRidgePoints(random, 242, 18, 46)),
    middle:
      drawRidge("canopy", createRidgePoints(random, 276, 14, 70)) +
      drawOnBothSides(random, 262, [90, 150], drawPalm, [164, 290, 480]),
    near:
      drawGround(random) +
      drawOnBothSides(
        random,
        304,
        [72, 96],
        (base, length, side) =>
          drawFan(base, { leafCount: 4, spread: 96, length, width: 24, angle: -side * 6 }),
        [128, 330, 580],
      ) +
      drawOnBothSides(
        random,
        -14,
        [66, 92],
        (base, length) => drawFan(base, { leafCount: 3, spread: 84, length, width: 24, angle: 180 }),
        [162, 420],
      ),
  }),
  temperate_forest: (random) => ({
    far:
      drawRidge("hills", createRidgePoints(random, 240, 34, 150)) +
      drawOnBothSides(random, 236, [56, 84], drawConifer, [165, 245, 370, 520]),
    middle:
      drawRidge("hills", createRidgePoints(random, 268, 20, 180)) +
      drawOnBothSides(random, 262, [84, 150], drawConifer),
    near:
      drawGround(random) +
      drawOnBothSides(
        random,
        296,
        [52, 72],
        (base, length, side) =>
          drawFrond(base, -side * 48, length * 0.85) + drawFrond(base, side * 14, length),
        [128, 360],
      ),
  }),
  mountain: (random) => {
    const peaks = createRidgePoints(random, 244, 84, 74);
    return {
      far: drawRidge("peaks", peaks),
      highlights: drawSnowCaps(peaks),
      middle: drawRidge("peaks", createRidgePoints(random, 280, 42, 96)),
      near:
        drawRidge("peaks", createRidgePoints(random, 296, 24, 120)) +
        drawOnBothSides(random, 288, [36, 68], drawConifer),
    };
  },
  wetland: (random) => ({
    far: drawRidge("canopy", createRidgePoints(random, 240, 12, 58)),
    middle: drawRidge("hills", createRidgePoints(random, 247, 0, SCENE_EXTENT)),
    highlights: [256, 266, 276]
      .map((y, index) =>
        [0, -250, 250, -460, 460]
          .map((x) =>
            drawLeaf([x - 70 + index * 20 + getBetween(random, -24, 24), y], 90, 140 - index * 40, 3),
          )
          .join(""),
      )
      .join(""),
    near:
      drawRidge("hills", createRidgePoints(random, 300, 12, 150)) +
      drawOnBothSides(random, 300, [92, 150], drawReeds),
  }),
};

function drawCloud([x, y]: Point, size: number): string {
  return (
    drawEllipse([x, y], size, size * 0.16) +
    drawEllipse([x - size * 0.25, y - size * 0.14], size * 0.38, size * 0.25) +
    drawEllipse([x + size * 0.25, y - size * 0.1], size * 0.32, size * 0.18)
  );
}

function drawAcrossSky(
  random: SeededRandom,
  step: number,
  maximumY: number,
  drawShape: (center: Point) => string,
): string {
  return range(-SCENE_EXTENT * 0.7, SCENE_EXTENT * 0.7, step)
    .map((x) => drawShape([x + random.getInteger(step), getBetween(random, 14, maximumY)]))
    .join("");
}

/** Clouds by day, streaks at dusk and stars at night, as one SVG path. */
export const SKY_BUILDERS: Record<ActivityPeriod, (random: SeededRandom) => string> = {
  diurnal: (random) =>
    drawAcrossSky(random, 140, 110, (center) => drawCloud(center, getBetween(random, 30, 52))),
  crepuscular: (random) =>
    drawAcrossSky(random, 80, 150, (center) => drawEllipse(center, getBetween(random, 36, 80), 3)),
  nocturnal: (random) =>
    drawAcrossSky(random, 26, 150, (center) =>
      random.getInteger(3) === 0
        ? drawStar(center, getBetween(random, 5, 8))
        : drawEllipse(center, getBetween(random, 10, 18) / 10),
    ),
};
