import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FactSection } from "@/components/ui/fact-section";
import { IntroCard } from "@/components/ui/intro-card";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { TabletColumns } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useBackupExport } from "@/hooks/backup/use-backup-export";
import { useLastExportText } from "@/hooks/backup/use-last-export-text";

import { OperationProgress } from "./operation-progress";

const CONTENTS = [
  { key: "records", icon: "collection", accent: "supplement" },
  { key: "spreadsheets", icon: "spreadsheet", accent: "water" },
  { key: "photos", icon: "image", accent: "food" },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { progress, failure, startExport, cancelExport } = useBackupExport();
  const lastExportText = useLastExportText();

  return (
    <Screen title={t("backup.export.title")}>
      <ScreenScrollView>
        <TabletColumns>
          <IntroCard
            scene={{ habitat: "savanna", silhouette: "tortoise" }}
            title={t("backup.export.heading")}
            message={t("backup.export.message")}
          >
            {failure && (
              <Notice
                tone="danger"
                message={t(failure === "tooLarge" ? "backup.export.tooLarge" : "backup.export.failed")}
              />
            )}
            {progress === null ? (
              <>
                <Button icon="share" label={t("backup.export.action")} onPress={startExport} />
                <Text variant="caption" isCentered>
                  {lastExportText}
                </Text>
              </>
            ) : (
              <OperationProgress
                label={t("backup.export.progress")}
                fraction={progress}
                onCancel={cancelExport}
              />
            )}
          </IntroCard>
          <FactSection
            title={t("backup.export.contentsTitle")}
            footnote={t("backup.export.footnote")}
            facts={CONTENTS.map(({ key, ...disc }) => ({
              ...disc,
              ...t(`backup.export.contents.${key}`, { returnObjects: true }),
            }))}
          />
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
