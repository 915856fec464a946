import type { Enclosure } from "../records";

export type EnclosureDimensions = Pick<Enclosure, "lengthCm" | "widthCm" | "heightCm">;

/** Returns the three dimensions, or null when one of them is unknown. */
export function getKnownSize({
  lengthCm,
  widthCm,
  heightCm,
}: EnclosureDimensions): [lengthCm: number, widthCm: number, heightCm: number] | null {
  return lengthCm === null || widthCm === null || heightCm === null ? null : [lengthCm, widthCm, heightCm];
}
