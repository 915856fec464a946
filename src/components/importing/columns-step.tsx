import { uniq } from "es-toolkit/array/uniq";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { PickerSheet } from "@/components/ui/form/picker-sheet";
import { Icon, IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { collapseWhitespace } from "@/domain/importing/cell-text";
import { hasNameColumn, IMPORT_FIELDS, type ImportField } from "@/domain/importing/columns";
import type { Sheet } from "@/domain/importing/sheet";
import type { SheetDraft, SheetFile } from "@/hooks/importing/use-sheet-file";
import { joinTextParts } from "@/utils/join-text";

import { FileRow } from "./file-row";
import { ImportSheet } from "./import-sheet";

const SAMPLE_COUNT = 3;
const SAMPLE_ROW_COUNT = 500;
const MAX_SAMPLE_LENGTH = 44;

function formatSamples({ rows }: Sheet, columnIndex: number): string {
  const cells = uniq(rows.slice(0, SAMPLE_ROW_COUNT).flatMap((row) => row.cells[columnIndex] || []));
  const text = collapseWhitespace(joinTextParts(cells.slice(0, SAMPLE_COUNT)));
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

type ColumnsStepProps = { draft: SheetDraft; file: SheetFile; onDone: () => void };

export function ColumnsStep({ draft, file, onDone }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { sheet, mapping } = draft;
  const { headers, headerRowNumber: rowNumber } = sheet;
  const isComplete = hasNameColumn(mapping);
  const getFieldLabel = (field: ImportField | null): string =>
    t(field ? `importing.fields.${field}` : "importing.columns.ignored");

  return (
    <ImportSheet footer={isComplete && <Button label={t("importing.columns.action")} onPress={onDone} />}>
      <ScreenScrollView>
        <RowGroup>
          <FileRow draft={draft} file={file} />
          <ListRow
            leading={<IconDisc name="spreadsheet" accent="supplement" />}
            title={t("importing.columns.hasHeader")}
            subtitle={
              rowNumber ? t("importing.columns.headerRow", { rowNumber }) : t("importing.columns.noHeaderRow")
            }
            control={
              <Switch
                accessibilityLabel={t("importing.columns.hasHeader")}
                value={rowNumber !== null}
                onChange={file.setHasHeader}
              />
            }
          />
        </RowGroup>
        {!isComplete && <Notice tone="warning" message={t("importing.columns.nameRequired")} />}
        <Section title={t("importing.columns.title")}>
          <Text variant="caption">{t("importing.columns.hint")}</Text>
          <RowGroup>
            {mapping.map((field, index) => {
              const title = headers[index] ?? "";
              const subtitle = formatSamples(sheet, index) || t("importing.columns.empty");
              return (
                <ListRow
                  key={index}
                  title={title}
                  subtitle={subtitle}
                  accessibilityLabel={`${title}, ${subtitle}, ${getFieldLabel(field)}`}
                  value={<Badge label={getFieldLabel(field)} tone={field ? "primary" : "neutral"} />}
                  trailing={<Icon name="chevronDown" size={18} color="textSecondary" />}
                  onPress={() => setEditedIndex(index)}
                />
              );
            })}
          </RowGroup>
        </Section>
      </ScreenScrollView>
      {editedIndex !== null && (
        <PickerSheet
          title={t("importing.columns.pickerTitle", { header: headers[editedIndex] ?? "" })}
          emptyMessage=""
          options={[null, ...IMPORT_FIELDS].map((field) => ({
            key: field ?? "ignored",
            title: getFieldLabel(field),
            isSelected: mapping[editedIndex] === field,
            onSelect: () => file.setColumnField(editedIndex, field),
          }))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </ImportSheet>
  );
}
