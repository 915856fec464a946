import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";

export function ClutchNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return <NotFoundScreen title={t("breeding.detail.notFoundTitle")} />;
}
