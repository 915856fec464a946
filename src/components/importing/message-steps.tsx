import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FactSection } from "@/components/ui/fact-section";
import { IntroCard } from "@/components/ui/intro-card";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import type { SheetError } from "@/domain/importing/read-rows";
import type { SheetFile } from "@/hooks/importing/use-sheet-file";
import type { ImportCounts } from "@/state/importing/import-animals";
import { formatNumber } from "@/utils/format-number";
import { joinSentences } from "@/utils/join-text";
import { openCollection } from "@/utils/navigation";

import { ImportSheet } from "./import-sheet";

const FACTS = [
  { key: "columns", icon: "spreadsheet", accent: "supplement" },
  { key: "locations", icon: "rack", accent: "food" },
  { key: "preview", icon: "search", accent: "water" },
] as const;

export function IntroStep({ file }: { file: SheetFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportSheet>
      <ScreenScrollView>
        <IntroCard
          scene={{ habitat: "desert", silhouette: "coiledSnake" }}
          title={t("importing.intro.heading")}
          message={t("importing.intro.message")}
        >
          <Button
            icon="document"
            label={t("importing.intro.choose")}
            isLoading={file.isReading}
            onPress={file.chooseFile}
          />
        </IntroCard>
        <FactSection
          title={t("importing.intro.factsTitle")}
          footnote={t("importing.intro.footnote")}
          facts={FACTS.map(({ key, ...disc }) => ({
            ...disc,
            ...t(`importing.intro.facts.${key}`, { returnObjects: true }),
          }))}
        />
      </ScreenScrollView>
    </ImportSheet>
  );
}

export function FileErrorStep({ error, file }: { error: SheetError; file: SheetFile }): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportSheet>
      <ScreenScrollView>
        <EmptyState
          scene={{ habitat: "desert", silhouette: "gecko", activityPeriod: "nocturnal" }}
          title={t(`importing.fileErrors.${error.code}.title`)}
          message={error.message}
          action={{
            label: t("importing.chooseAnother"),
            icon: "document",
            isLoading: file.isReading,
            onPress: file.chooseFile,
          }}
        />
      </ScreenScrollView>
    </ImportSheet>
  );
}

export function ResultStep({ counts, onUndo }: { counts: ImportCounts; onUndo: () => void }): ReactElement {
  const { t } = useTranslation();
  const { animals, skipped, enclosures } = counts;
  const sentences = [
    skipped > 0 && t("importing.result.skipped", { count: skipped, total: formatNumber(skipped) }),
    t(enclosures > 0 ? "importing.result.addSchedules" : "importing.result.message"),
  ];
  return (
    <ImportSheet>
      <ScreenScrollView>
        <EmptyState
          scene={{ habitat: "rainforest", silhouette: "chameleon" }}
          title={t("importing.result.title", { count: animals, total: formatNumber(animals) })}
          message={joinSentences(sentences)}
          action={{ label: t("importing.result.action"), icon: "collection", onPress: openCollection }}
          secondaryAction={{ label: t("importing.result.undo"), icon: "undo", onPress: onUndo }}
        />
      </ScreenScrollView>
    </ImportSheet>
  );
}
