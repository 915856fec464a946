import { useState } from "react";

import { getLabelStock, type LabelStock } from "@/domain/labels/label-stock";
import { useSetting } from "@/hooks/settings/use-setting";

export type LabelSheet = {
  stock: LabelStock;
  /** 1-based, counted row by row. */
  startPosition: number;
  setStartPosition: (position: number) => void;
};

/** Returns the chosen label stock, with a start position of its own for each stock. */
export function useLabelSheet(): LabelSheet {
  const stock = getLabelStock(useSetting("paperSize"), useSetting("labelSize"));
  const [positionsByProduct, setPositionsByProduct] = useState<Record<string, number>>({});
  return {
    stock,
    startPosition: positionsByProduct[stock.productName] ?? 1,
    setStartPosition: (position) =>
      setPositionsByProduct({ ...positionsByProduct, [stock.productName]: position }),
  };
}
