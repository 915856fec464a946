import { useTranslation } from "react-i18next";

import { useSetting } from "@/hooks/settings/use-setting";
import { formatDate } from "@/utils/format-date";

export function useLastExportText(): string {
  const { t } = useTranslation();
  const lastExportedOn = useSetting("lastExportedOn");
  return lastExportedOn
    ? t("backup.export.lastExport", { date: formatDate(lastExportedOn) })
    : t("backup.export.neverExported");
}
