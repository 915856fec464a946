import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { CardSegment, RowGroup } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { SPACING } from "@/constants/theme";
import type { MatchedRow } from "@/domain/importing/match-animals";
import { useImportPreview, type ImportPreviewState } from "@/hooks/importing/use-import-preview";
import type { SheetDraft, SheetFile } from "@/hooks/importing/use-sheet-file";
import type { ImportResult } from "@/state/importing/import-animals";
import { formatNumber } from "@/utils/format-number";
import { formatNameList } from "@/utils/join-text";

import { FileRow } from "./file-row";
import { ImportSheet } from "./import-sheet";
import { PreviewRow } from "./preview-row";
import { PreviewSummary } from "./preview-summary";
import { QuestionCards } from "./question-cards";

const ROW_FILTERS = ["all", "problems", "matched"] as const;
type RowFilter = (typeof ROW_FILTERS)[number];

function groupRows(rows: MatchedRow[]): Record<RowFilter, MatchedRow[]> {
  return {
    all: rows,
    problems: rows.filter((row) => !row.match && row.problems.length > 0),
    matched: rows.filter((row) => row.match),
  };
}

/** Omits a filter that would show no row, or the same rows as "all". */
function listUsefulFilters(rowsByFilter: Record<RowFilter, MatchedRow[]>): RowFilter[] {
  return ROW_FILTERS.filter((name) => {
    const rowCount = rowsByFilter[name].length;
    return name === "all" || (rowCount > 0 && rowCount < rowsByFilter.all.length);
  });
}

function ImportButton({ preview }: { preview: ImportPreviewState }): ReactElement {
  const { t } = useTranslation();
  const { counts, guideStatus, isImporting, confirmImport } = preview;
  const lacksGuides = guideStatus !== "ready" && guideStatus !== "loading";
  const label = lacksGuides
    ? t("importing.preview.actionWithoutGuides")
    : t("importing.preview.action", { count: counts.animals, total: formatNumber(counts.animals) });
  return (
    <Button
      icon="download"
      variant={lacksGuides ? "secondary" : "primary"}
      label={label}
      isLoading={isImporting || guideStatus === "loading"}
      onPress={confirmImport}
    />
  );
}

type PreviewStepProps = {
  draft: SheetDraft;
  file: SheetFile;
  onEditColumns: () => void;
  onImport: (result: ImportResult) => void;
};

export function PreviewStep({ draft, file, onEditColumns, onImport }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const preview = useImportPreview(draft, onImport);
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>("all");
  const rowsByFilter = groupRows(preview.rows);
  const filters = listUsefulFilters(rowsByFilter);
  const filter = filters.includes(selectedFilter) ? selectedFilter : "all";
  const rows = rowsByFilter[filter];
  const ignoredHeaders = draft.sheet.headers.filter((_, index) => !draft.mapping[index]);

  const header = (
    <Column gap="lg" style={{ paddingBottom: SPACING.sm }}>
      <RowGroup>
        <FileRow draft={draft} file={file} />
        <ListRow
          leading={<IconDisc name="spreadsheet" accent="supplement" />}
          title={t("importing.columns.title")}
          subtitle={
            ignoredHeaders.length > 0
              ? t("importing.columns.someIgnored", { names: formatNameList(ignoredHeaders) })
              : t("importing.columns.allUsed")
          }
          onPress={onEditColumns}
        />
      </RowGroup>
      <QuestionCards questions={preview.questions} answers={draft.answers} onAnswer={file.addAnswers} />
      <PreviewSummary preview={preview} />
      <Column gap="xs">
        <SectionHeader title={t("importing.preview.rowsTitle")} />
        {filters.length > 1 && (
          <ChipGroup
            accessibilityLabel={t("importing.preview.filterLabel")}
            options={filters.map((value) => ({
              value,
              label: t(`importing.preview.filters.${value}`, {
                total: formatNumber(rowsByFilter[value].length),
              }),
            }))}
            value={filter}
            onChange={setSelectedFilter}
          />
        )}
      </Column>
    </Column>
  );

  const footer = preview.hasOpenQuestions ? (
    <Notice tone="info" message={t("importing.preview.answerFirst")} />
  ) : (
    preview.counts.animals > 0 && <ImportButton preview={preview} />
  );

  return (
    <ImportSheet footer={footer}>
      <ScreenList
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRow row={item} />
          </CardSegment>
        )}
      />
    </ImportSheet>
  );
}
