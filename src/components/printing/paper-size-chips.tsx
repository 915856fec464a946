import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip";
import { PAPER_SIZES } from "@/domain/printing/paper";
import { useSetting } from "@/hooks/settings/use-setting";
import { setSetting } from "@/state/settings";

/** Chooses the paper size of every printed document. */
export function PaperSizeChips(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      accessibilityLabel={t("printing.paperSize")}
      options={PAPER_SIZES.map((value) => ({ value, label: t(`printing.paperSizes.${value}`) }))}
      value={useSetting("paperSize")}
      onChange={(paperSize) => setSetting("paperSize", paperSize)}
    />
  );
}
