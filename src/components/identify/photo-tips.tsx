import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FactSection } from "@/components/ui/fact-section";

const TIPS = [
  { key: "frame", icon: "identify", accent: "supplement" },
  { key: "light", icon: "weatherClearDay", accent: "food" },
  { key: "distance", icon: "warning", accent: "weight" },
] as const;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation();
  return (
    <FactSection
      title={t("identify.tipsTitle")}
      facts={TIPS.map(({ key, ...disc }) => ({
        ...disc,
        ...t(`identify.tips.${key}`, { returnObjects: true }),
      }))}
    />
  );
}
