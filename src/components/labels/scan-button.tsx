import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";

/** The header button that opens Scan. */
export function ScanButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="header"
      icon="scan"
      accessibilityLabel={t("labels.scan.title")}
      onPress={() => router.push("/scan")}
    />
  );
}
