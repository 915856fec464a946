export const MAX_RACK_ROW_COUNT = 30;
export const MAX_RACK_COLUMN_COUNT = 12;

const RACK_LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

/** Numbers the tubs from 1, row by row: "A1", "A2" and so on. */
export function listTubNames(prefix: string, tubCount: number): string[] {
  // A word gets a space before the number ("Tub 1"), and a short code does not ("A1").
  const separator = prefix.length > 2 && /\p{L}$/u.test(prefix) ? " " : "";
  return Array.from({ length: tubCount }, (_, index) => `${prefix}${separator}${index + 1}`);
}

/** Returns the first letter that is not the last word of one of `rackNames`, or "A" when all are. */
export function getUnusedRackLetter(rackNames: readonly string[]): string {
  const lastWords = new Set(rackNames.map((name) => name.split(" ").at(-1)));
  return RACK_LETTERS.find((letter) => !lastWords.has(letter)) ?? "A";
}
