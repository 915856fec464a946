import { clamp } from "es-toolkit/math/clamp";

import type { LabelContent } from "./label-content";
import type { LabelSize, LabelStock } from "./label-stock";

export const LABEL_LINE_HEIGHT = 1.2;

/** The average width of a title character, as a fraction of the font size. */
const TITLE_CHARACTER_WIDTH = 0.6;

/** `paddingMm` is also the QR code's quiet zone of four modules. */
const METRICS = {
  tub: { qrSizeMm: 18, paddingMm: 3, titleRangeMm: [2.9, 4.2], bodyMm: 2.9, smallMm: 2.5 },
  vivarium: { qrSizeMm: 32, paddingMm: 5.2, titleRangeMm: [4.6, 7], bodyMm: 5, smallMm: 4 },
} as const satisfies Record<LabelSize, object>;

export type LabelLine = {
  role: "title" | "species" | "scientificName" | "animals" | "code";
  text: string;
  fontSizeMm: number;
  /** Longer text ends in an ellipsis. */
  maxLineCount: number;
  marginTopMm: number;
};

export type LabelLayout = { qrSizeMm: number; paddingMm: number; lines: LabelLine[] };

/** Returns the layout in millimeters that the preview, the image and the PDF all draw. */
export function getLabelLayout(label: LabelContent, { labelSize, widthMm }: LabelStock): LabelLayout {
  const { qrSizeMm, paddingMm, titleRangeMm, bodyMm, smallMm } = METRICS[labelSize];
  const textWidthMm = widthMm - qrSizeMm - 3 * paddingMm;
  const singleLineSizeMm = textWidthMm / (label.title.length * TITLE_CHARACTER_WIDTH);
  const titleSizeMm = clamp(singleLineSizeMm, titleRangeMm[0], titleRangeMm[1]);
  const isVivarium = labelSize === "vivarium";

  const createLine = (role: LabelLine["role"], text: string, fontSizeMm: number): LabelLine => ({
    role,
    text,
    fontSizeMm,
    maxLineCount: 1,
    marginTopMm: 0,
  });
  const lines = [
    { ...createLine("title", label.title, titleSizeMm), maxLineCount: isVivarium ? 3 : 2 },
    {
      ...createLine("species", label.speciesNames, bodyMm),
      maxLineCount: label.scientificName && !isVivarium ? 1 : 2,
      marginTopMm: paddingMm / 8,
    },
    createLine("scientificName", label.scientificName, smallMm),
    { ...createLine("animals", isVivarium ? label.animalNames : "", smallMm), marginTopMm: paddingMm / 3 },
    { ...createLine("code", label.labelCode, smallMm), marginTopMm: paddingMm / 3 },
  ];
  return { qrSizeMm, paddingMm, lines: lines.filter((line) => line.text) };
}
