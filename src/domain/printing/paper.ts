export const PAPER_SIZES = ["a4", "letter"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAPER_DIMENSIONS: Record<PaperSize, { widthMm: number; heightMm: number }> = {
  a4: { widthMm: 210, heightMm: 297 },
  letter: { widthMm: 215.9, heightMm: 279.4 },
};

const LETTER_REGION_CODES = ["US", "CA", "MX", "PR", "CL", "CO", "CR", "GT", "PA", "PH", "SV", "VE"];

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? "") ? "letter" : "a4";
}
