import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountGrid } from "@/components/ui/count-grid";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { ImportPreviewState } from "@/hooks/importing/use-import-preview";
import type { ImportCounts } from "@/state/importing/import-animals";
import { formatNumber } from "@/utils/format-number";

const CREATED_TYPES = ["animals", "rooms", "racks", "enclosures"] as const;

function CreatedCounts({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("importing.preview.countsTitle")}>
      <CountGrid
        columnCount={CREATED_TYPES.length}
        counts={CREATED_TYPES.map((type) => ({
          count: counts[type],
          label: t(`importing.preview.counts.${type}`, { count: counts[type] }),
        }))}
      />
    </Section>
  );
}

export function PreviewSummary({ preview }: { preview: ImportPreviewState }): ReactElement {
  const { t } = useTranslation();
  const { counts, guideStatus, retryGuides } = preview;
  const { animals, skipped } = counts;
  return (
    <>
      {guideStatus === "loading" && <Notice icon="guides" message={t("importing.preview.guidesLoading")} />}
      {guideStatus !== "loading" && guideStatus !== "ready" && (
        <Notice
          tone="warning"
          icon="offline"
          message={t("importing.preview.guidesMissing")}
          action={{ label: t("common.retry"), onPress: retryGuides }}
        />
      )}
      {animals > 0 && <CreatedCounts counts={counts} />}
      {animals === 0 && skipped === 0 && (
        <Notice tone="primary" message={t("importing.preview.nothingNew")} />
      )}
      {skipped > 0 && (
        <Notice
          tone="warning"
          message={t("importing.preview.skipped", { count: skipped, total: formatNumber(skipped) })}
        />
      )}
    </>
  );
}
