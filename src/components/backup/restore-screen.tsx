import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FactSection } from "@/components/ui/fact-section";
import { IntroCard } from "@/components/ui/intro-card";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { TabletColumns } from "@/components/ui/stack";
import { useRestore } from "@/hooks/backup/use-restore";
import { openCollection } from "@/utils/navigation";

import { OperationProgress } from "./operation-progress";
import { RestorePreviewScreen } from "./restore-preview-screen";

const RULES = [
  { key: "preview", icon: "search", accent: "water" },
  { key: "merge", icon: "history", accent: "supplement" },
  { key: "labels", icon: "label", accent: "food" },
] as const;

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    step,
    selectedBackup,
    progress,
    failure,
    chooseBackup,
    cancelPreview,
    confirmRestore,
    finishRestore,
  } = useRestore();
  const failureNotice = failure && <Notice tone="danger" message={t(`backup.restore.failures.${failure}`)} />;

  if (step === "preview" && selectedBackup) {
    return (
      <RestorePreviewScreen
        backup={selectedBackup}
        progress={progress}
        failureNotice={failureNotice}
        onRestore={confirmRestore}
        onChooseAnother={chooseBackup}
      />
    );
  }

  return (
    <Screen title={t("backup.restore.title")}>
      <ScreenScrollView>
        {step === "choose" && (
          <TabletColumns>
            <IntroCard
              scene={{ habitat: "wetland", silhouette: "frog" }}
              title={t("backup.restore.heading")}
              message={t("backup.restore.message")}
            >
              {failureNotice}
              {progress === null ? (
                <Button icon="document" label={t("backup.restore.choose")} onPress={chooseBackup} />
              ) : (
                <OperationProgress
                  label={t("backup.restore.checking")}
                  fraction={progress}
                  onCancel={cancelPreview}
                />
              )}
            </IntroCard>
            <FactSection
              title={t("backup.restore.rulesTitle")}
              facts={RULES.map(({ key, ...disc }) => ({
                ...disc,
                ...t(`backup.restore.rules.${key}`, { returnObjects: true }),
              }))}
            />
          </TabletColumns>
        )}
        {step === "unfinished" && (
          <EmptyState
            scene={{ habitat: "mountain", silhouette: "tortoise" }}
            title={t("backup.restore.unfinished.title")}
            message={t("backup.restore.unfinished.message")}
            action={{
              label: t("backup.restore.unfinished.action"),
              isLoading: progress !== null,
              onPress: finishRestore,
            }}
          />
        )}
        {step === "done" && (
          <EmptyState
            scene={{ habitat: "rainforest", silhouette: "gecko" }}
            title={t("backup.restore.done.title")}
            message={t("backup.restore.done.message")}
            action={{ label: t("backup.restore.done.action"), icon: "collection", onPress: openCollection }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
