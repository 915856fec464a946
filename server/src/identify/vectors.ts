import { range, sumBy } from "es-toolkit";

export type Vector = Float32Array;

export function sumValues(vector: Vector): number {
  return vector.reduce((total, value) => total + value, 0);
}

export function computeDotProduct(left: Vector, right: Vector | Int8Array): number {
  let total = 0;
  for (let index = 0; index < left.length; index++) total += left[index]! * right[index]!;
  return total;
}

/** Adds `factor` × `source` to `target` in place. */
function addScaled(target: Vector, source: Vector, factor: number): void {
  for (let index = 0; index < target.length; index++) target[index]! += factor * source[index]!;
}

/** Returns the sum of `vectors`, each multiplied by `getWeight` of its index. */
export function sumWeighted(vectors: Vector[], getWeight: (index: number) => number): Vector {
  const total = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, index) => addScaled(total, vector, getWeight(index)));
  return total;
}

export function averageVectors(vectors: Vector[]): Vector {
  return sumWeighted(vectors, () => 1 / vectors.length);
}

export function concatenateVectors(vectors: Vector[]): Vector {
  const result = new Float32Array(sumBy(vectors, (vector) => vector.length));
  let offset = 0;
  for (const vector of vectors) {
    result.set(vector, offset);
    offset += vector.length;
  }
  return result;
}

/** Returns `partCount` views of equal length. */
export function splitVector(vector: Vector, partCount: number): Vector[] {
  const partLength = vector.length / partCount;
  return range(partCount).map((index) => vector.subarray(index * partLength, (index + 1) * partLength));
}

export function scaleToUnitLength(vector: Vector): Vector {
  const length = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map((value) => value / length);
}

export function scaleToUnitSum(vector: Vector): Vector {
  const total = sumValues(vector);
  return vector.map((value) => value / total);
}

export function computeSoftmax(scores: Vector, temperature = 1): Vector {
  const maxScore = Math.max(...scores);
  return scaleToUnitSum(scores.map((score) => Math.exp((score - maxScore) / temperature)));
}
