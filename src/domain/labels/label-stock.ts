import { chunk } from "es-toolkit/array/chunk";

import type { PaperSize } from "../printing/paper";

export const LABEL_SIZES = ["tub", "vivarium"] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

/** A sheet of labels whose grid is centered on the paper and has no gap between rows. */
export type LabelStock = {
  productName: string;
  paperSize: PaperSize;
  labelSize: LabelSize;
  widthMm: number;
  heightMm: number;
  columnCount: number;
  rowCount: number;
  columnGapMm: number;
};

// prettier-ignore
const LABEL_STOCKS: Record<PaperSize, Record<LabelSize, Omit<LabelStock, "paperSize" | "labelSize">>> = {
  a4: {
    tub: { productName: "Avery J8157", widthMm: 64, heightMm: 24.3, columnCount: 3, rowCount: 11, columnGapMm: 2.5 },
    vivarium: { productName: "Avery L7165", widthMm: 99.1, heightMm: 67.7, columnCount: 2, rowCount: 4, columnGapMm: 2.5 },
  },
  letter: {
    tub: { productName: "Avery 5160", widthMm: 66.675, heightMm: 25.4, columnCount: 3, rowCount: 10, columnGapMm: 3.175 },
    vivarium: { productName: "Avery 5163", widthMm: 101.6, heightMm: 50.8, columnCount: 2, rowCount: 5, columnGapMm: 4.763 },
  },
};

export function getLabelStock(paperSize: PaperSize, labelSize: LabelSize): LabelStock {
  return { ...LABEL_STOCKS[paperSize][labelSize], paperSize, labelSize };
}

export function countLabelsPerSheet({ columnCount, rowCount }: LabelStock): number {
  return columnCount * rowCount;
}

/** Distributes `labels` over sheets, row by row. The cells before the 1-based `startPosition` are null. */
export function paginateLabels<Label>(
  labels: readonly Label[],
  stock: LabelStock,
  startPosition: number,
): (Label | null)[][] {
  const usedCells = new Array<null>(startPosition - 1).fill(null);
  return chunk([...usedCells, ...labels], countLabelsPerSheet(stock));
}
