import { range } from "es-toolkit/math/range";

// Every closed shape runs clockwise, so that overlapping shapes merge in one non-zero path.

export type Point = readonly [x: number, y: number];

/** The scene's square, which is always fully visible: x runs from -150 to 150 and y from 0 to 300. */
export const SCENE_SIZE = 300;
/** The landscape continues this far to each side and above and below, to fill wide and tall frames. */
export const SCENE_EXTENT = 900;

function formatPoints(...points: Point[]): string {
  return points.flat().map(Math.round).join(" ");
}

/** Returns the point at `distance` from `origin`, `angle` degrees clockwise from straight up. */
function offsetPoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}

export function drawPolygon(...points: Point[]): string {
  return `M${formatPoints(...points)}Z`;
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const [width, height] = [radiusX.toFixed(1), radiusY.toFixed(1)];
  return `M${formatPoints([x - radiusX, y])}a${width} ${height} 0 1 1 0 .1Z`;
}

/** `bend` curves the leaf sideways, as a fraction of `length`. */
export function drawLeaf(base: Point, angle: number, length: number, width: number, bend = 0): string {
  const middle = offsetPoint(offsetPoint(base, angle, length / 2), angle - 90, bend * length);
  const leftEdge = formatPoints(offsetPoint(middle, angle - 90, width), offsetPoint(base, angle, length));
  return `M${formatPoints(base)}Q${leftEdge} ${formatPoints(offsetPoint(middle, angle + 90, width), base)}Z`;
}

type FanOptions = { leafCount: number; spread: number; length: number; width: number; angle?: number };

/** Leaves that spread from `base` over `spread` degrees and arch outward: grass or a rosette. */
export function drawFan(base: Point, { leafCount, spread, length, width, angle = 0 }: FanOptions): string {
  return range(leafCount)
    .map((index) => {
      const position = index / (leafCount - 1) - 0.5;
      const leafLength = length * (index % 2 === 0 ? 0.82 : 1);
      return drawLeaf(base, angle + position * spread, leafLength, width, position * 0.4);
    })
    .join("");
}

/** A stem with pairs of leaflets that shorten toward its tip. */
export function drawFrond(base: Point, angle: number, length: number): string {
  const leaflets = [0.25, 0.42, 0.58, 0.73, 0.86].flatMap((position) =>
    [-52, 52].map((side) =>
      drawLeaf(
        offsetPoint(base, angle, length * position),
        angle + side,
        length * 0.42 * (1.2 - position),
        length * 0.075,
      ),
    ),
  );
  return drawLeaf(base, angle, length * 1.05, 2.5) + leaflets.join("");
}

export function drawAcacia([x, y]: Point, height: number): string {
  const top = y - height;
  const branches = [-30, 4, 32].map((angle) =>
    drawLeaf([x, y - height * 0.25], angle, height * 0.78, height * 0.05),
  );
  return [
    drawPolygon([x - height * 0.05, y + 20], [x, y - height * 0.75], [x + height * 0.05, y + 20]),
    ...branches,
    drawEllipse([x - height * 0.26, top + height * 0.11], height * 0.42, height * 0.07),
    drawEllipse([x + height * 0.3, top + height * 0.09], height * 0.4, height * 0.07),
    drawEllipse([x, top + height * 0.01], height * 0.42, height * 0.08),
  ].join("");
}

/** One side of a conifer from its tip downward, as fractions of its height. */
const CONIFER_OUTLINE: Point[] = [
  [0.11, 0.7],
  [0.05, 0.71],
  [0.18, 0.43],
  [0.09, 0.45],
  [0.25, 0.13],
  [0.03, 0.15],
  [0.03, -0.3],
];

export function drawConifer([x, y]: Point, height: number): string {
  const getSide = (direction: number): Point[] =>
    CONIFER_OUTLINE.map(([offset, level]) => [x + direction * offset * height, y - level * height]);
  return drawPolygon([x, y - height], ...getSide(1), ...getSide(-1).reverse());
}

export function drawPalm([x, y]: Point, height: number): string {
  const crown: Point = [x + height * 0.1, y - height];
  return (
    drawPolygon([x - 4, y + 20], [crown[0] - 1, crown[1]], [crown[0] + 2, crown[1]], [x + 3, y + 20]) +
    [-128, -92, -48, 44, 90, 126]
      .map((angle) => drawLeaf(crown, angle, height * 0.42, height * 0.085, Math.sign(angle) * 0.36))
      .join("")
  );
}

export function drawReeds([x, y]: Point, height: number): string {
  const stems = [-6, 5].map((angle, index) => {
    const length = height * (1 - index * 0.18);
    const spike = drawLeaf(offsetPoint([x, y], angle, length * 0.66), angle, length * 0.27, 8);
    return drawLeaf([x, y], angle, length, 2.5) + spike;
  });
  return stems.join("") + drawFan([x, y], { leafCount: 4, spread: 56, length: height * 0.7, width: 4.5 });
}

export function drawStar([x, y]: Point, radius: number): string {
  const tips = [90, 180, 270, 360].map((angle) => formatPoints([x, y], offsetPoint([x, y], angle, radius)));
  return `M${formatPoints([x, y - radius])}Q${tips.join(" ")}Z`;
}

const RIDGE_SEGMENTS = {
  hills: ([startX, startY]: Point, [endX, endY]: Point) => {
    const middleX = (startX + endX) / 2;
    return `C${formatPoints([middleX, startY], [middleX, endY], [endX, endY])}`;
  },
  // A dune rises in a long curve to its crest, and drops steeply behind it.
  dunes: ([startX, startY]: Point, [endX, endY]: Point) =>
    endY < startY
      ? `C${formatPoints([startX + 50, startY], [endX - 60, endY], [endX, endY])}`
      : `Q${formatPoints([startX + 40, endY], [endX, endY])}`,
  canopy: ([startX, startY]: Point, [endX, endY]: Point) =>
    `C${formatPoints([startX, startY - 20], [endX, endY - 20], [endX, endY])}`,
  peaks: (_start: Point, end: Point) => `L${formatPoints(end)}`,
};

export type RidgeStyle = keyof typeof RIDGE_SEGMENTS;

/** Land whose upper edge passes through `points`, from left to right. */
export function drawRidge(style: RidgeStyle, points: Point[]): string {
  const segments = points.slice(1).map((point, index) => RIDGE_SEGMENTS[style](points[index]!, point));
  return `M${formatPoints(points[0]!)}${segments.join("")}V${SCENE_EXTENT}H${-SCENE_EXTENT}Z`;
}
