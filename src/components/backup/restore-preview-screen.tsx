import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Column, TabletColumns } from "@/components/ui/stack";
import { Switch } from "@/components/ui/switch";
import { toCalendarDate } from "@/domain/calendar-date";
import type { SelectedBackup } from "@/hooks/backup/use-restore";
import { hasChanges } from "@/state/backup/preview-restore";
import { formatDate } from "@/utils/format-date";
import { formatNumber } from "@/utils/format-number";

import { ChangeCounts, ContentCounts } from "./preview-counts";
import { OperationProgress } from "./operation-progress";

type RestorePreviewScreenProps = {
  backup: SelectedBackup;
  progress: number | null;
  failureNotice: ReactNode;
  onRestore: (revivesDeleted: boolean) => void;
  onChooseAnother: () => void;
};

export function RestorePreviewScreen({
  backup: { fileName, preview },
  progress,
  failureNotice,
  onRestore,
  onChooseAnother,
}: RestorePreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const [revivesDeleted, setRevivesDeleted] = useState(false);
  const {
    invalidCount,
    changeCounts: { deletedSince: deletedCount = 0 },
  } = preview;
  const isRestoring = progress !== null;
  const canRestore = hasChanges(preview) || revivesDeleted;
  const reviveLabel = t("backup.preview.revive");

  const footer = isRestoring ? (
    <Card>
      <OperationProgress label={t("backup.restore.progress")} fraction={progress} />
    </Card>
  ) : (
    canRestore && (
      <Button icon="download" label={t("backup.preview.action")} onPress={() => onRestore(revivesDeleted)} />
    )
  );

  return (
    <Screen title={t("backup.restore.title")} footer={footer}>
      <ScreenScrollView>
        <TabletColumns>
          <Column gap="lg">
            <RowGroup>
              <ListRow
                leading={<IconDisc name="archive" accent="note" />}
                title={t("backup.preview.exportedOn", {
                  date: formatDate(toCalendarDate(preview.exportedAt)),
                })}
                subtitle={fileName}
                value={
                  <Button
                    variant="text"
                    label={t("backup.preview.change")}
                    accessibilityLabel={t("backup.preview.changeLabel")}
                    isDisabled={isRestoring}
                    onPress={onChooseAnother}
                  />
                }
              />
            </RowGroup>
            {failureNotice}
            {invalidCount > 0 && (
              <Notice
                tone="warning"
                message={t("backup.preview.invalid", {
                  count: invalidCount,
                  total: formatNumber(invalidCount),
                })}
              />
            )}
            {!hasChanges(preview) && deletedCount === 0 && (
              <Notice tone="primary" message={t("backup.preview.nothingNew")} />
            )}
            <ContentCounts preview={preview} />
          </Column>
          <Column gap="lg">
            {deletedCount > 0 && (
              <Section title={t("backup.preview.deletedTitle")}>
                <RowGroup>
                  <ListRow
                    leading={<IconDisc name="undo" accent="shed" />}
                    title={reviveLabel}
                    subtitle={t("backup.preview.deletedSince", { total: formatNumber(deletedCount) })}
                    control={
                      <Switch
                        accessibilityLabel={reviveLabel}
                        value={revivesDeleted}
                        isDisabled={isRestoring}
                        onChange={setRevivesDeleted}
                      />
                    }
                  />
                </RowGroup>
              </Section>
            )}
            <ChangeCounts preview={preview} />
          </Column>
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
