import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useLastExportText } from "@/hooks/backup/use-last-export-text";

import { NavigationRow } from "./navigation-row";

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const lastExportText = useLastExportText();
  return (
    <Section title={t("backup.sectionTitle")}>
      <RowGroup>
        <NavigationRow
          href="/forms/import"
          icon="spreadsheet"
          accent="supplement"
          title={t("importing.entry")}
          subtitle={t("importing.entryHint")}
        />
        <NavigationRow
          href="/backup"
          icon="share"
          accent="food"
          title={t("backup.export.title")}
          subtitle={lastExportText}
        />
        <NavigationRow href="/restore" icon="history" accent="water" title={t("backup.restore.title")} />
      </RowGroup>
    </Section>
  );
}
