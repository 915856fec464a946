import { range } from "es-toolkit";
import type { Region } from "sharp";
import { computeSoftmax, scaleToUnitSum, sumValues, sumWeighted, type Vector } from "../vectors.ts";
import type { FeatureMap } from "./network.ts";

const TRICERATOPS_CLASS = 51;
/** The ImageNet classes that are living reptiles or amphibians. */
export const ANIMAL_CLASSES = range(25, 69).filter((classIndex) => classIndex !== TRICERATOPS_CLASS);

/** Keeps the weights positive when no position scores above zero. */
const MIN_ATTENTION = 1e-6;
/** The fraction of the squared attention that the crop may cut off on each side. */
const CROP_TAIL_FRACTION = 0.03;

/** Row-major weights that sum to 1. */
export interface AttentionMap {
  width: number;
  height: number;
  weights: Vector;
}

export function averagePlanes({ planes }: FeatureMap): Vector {
  return Float32Array.from(planes, (plane) => sumValues(plane) / plane.length);
}

/** Returns a class activation map: how strongly each position supports the probable `ANIMAL_CLASSES`. */
export function computeAttention(classScores: FeatureMap): AttentionMap {
  const planes = classScores.planes.filter((_, classIndex) => ANIMAL_CLASSES.includes(classIndex));
  const probabilities = computeSoftmax(averagePlanes({ ...classScores, planes }));
  const scores = sumWeighted(planes, (index) => probabilities[index]!);
  const weights = scaleToUnitSum(scores.map((score) => Math.max(score, 0) + MIN_ATTENTION));
  return { width: classScores.width, height: classScores.height, weights };
}

/** Returns the position, from 0 to 1, before which `fraction` of the total of `masses` lies. */
function findQuantile(masses: Vector, fraction: number): number {
  let remainingMass = fraction * sumValues(masses);
  for (const [index, mass] of masses.entries()) {
    if (remainingMass < mass) return (index + remainingMass / mass) / masses.length;
    remainingMass -= mass;
  }
  return 1;
}

function findPixelSpan(masses: Vector, pixelCount: number): { start: number; length: number } {
  const start = Math.floor(findQuantile(masses, CROP_TAIL_FRACTION) * pixelCount);
  const end = Math.ceil(findQuantile(masses, 1 - CROP_TAIL_FRACTION) * pixelCount);
  return { start, length: end - start };
}

/** Returns the region of an image of `imageSize` that holds nearly all of `attention`. */
export function findAnimalRegion(
  attention: AttentionMap,
  imageSize: { width: number; height: number },
): Region {
  const columnMasses = new Float32Array(attention.width);
  const rowMasses = new Float32Array(attention.height);
  attention.weights.forEach((weight, index) => {
    columnMasses[index % attention.width]! += weight ** 2;
    rowMasses[Math.floor(index / attention.width)]! += weight ** 2;
  });
  const horizontal = findPixelSpan(columnMasses, imageSize.width);
  const vertical = findPixelSpan(rowMasses, imageSize.height);
  return { left: horizontal.start, width: horizontal.length, top: vertical.start, height: vertical.length };
}
