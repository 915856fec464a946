import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen/screen";

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen variant="large" title={t("common.tabs.collection")} />;
}
