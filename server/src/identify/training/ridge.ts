import { computeDotProduct, type Vector } from "../vectors.ts";
import { multiplyMatrices } from "./matrix-product.ts";

/** Returns the rows of L, where L × Lᵀ = gramRows + diag(penalties). Row i has i + 1 values. */
function computeCholeskyFactor(gramRows: Vector[], penalties: number[]): Vector[] {
  const rows: Vector[] = [];
  gramRows.forEach((gramRow, rowIndex) => {
    const row = new Float32Array(rowIndex + 1);
    rows.forEach((earlierRow, column) => {
      row[column] = (gramRow[column]! - computeDotProduct(earlierRow, row)) / earlierRow[column]!;
    });
    const diagonalValue = gramRow[rowIndex]! + penalties[rowIndex]!;
    row[rowIndex] = Math.sqrt(diagonalValue - computeDotProduct(row, row));
    rows.push(row);
  });
  return rows;
}

/** Solves L × Lᵀ × x = target by forward and back substitution. */
function solveWithFactor(factorRows: Vector[], target: Vector): Vector {
  const solution = new Float32Array(target.length);
  factorRows.forEach((row, index) => {
    solution[index] = (target[index]! - computeDotProduct(row, solution)) / row[index]!;
  });
  for (let index = factorRows.length - 1; index >= 0; index--) {
    const row = factorRows[index]!;
    solution[index]! /= row[index]!;
    for (let column = 0; column < index; column++) solution[column]! -= row[column]! * solution[index]!;
  }
  return solution;
}

/**
 * Fits ridge regression in its dual form, which suits fewer samples than features, and returns one
 * coefficient vector for each of `targets`. `penalties[i]` is alpha divided by the weight of sample i.
 */
export async function fitRidge(inputs: Vector[], penalties: number[], targets: Vector[]): Promise<Vector[]> {
  const gramRows = await multiplyMatrices(inputs, inputs, { isRightTransposed: true });
  const factorRows = computeCholeskyFactor(gramRows, penalties);
  const dualCoefficients = targets.map((target) => solveWithFactor(factorRows, target));
  return multiplyMatrices(dualCoefficients, inputs);
}
