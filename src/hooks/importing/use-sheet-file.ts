import { useState } from "react";

import { assignColumn, type ColumnMapping, type ImportField } from "@/domain/importing/columns";
import { checkFileSize, readRows, SheetError, type SheetRow } from "@/domain/importing/read-rows";
import { createSheet, type Sheet } from "@/domain/importing/sheet";
import type { Answers } from "@/domain/importing/sheet-conventions";
import { useServices } from "@/services/services";

/**
 * Android's file providers name a CSV file by any of these types. A workbook can be selected too,
 * so that the keeper is told how to save it.
 */
const SHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

/** A file, and the keeper's choices of how to read it. */
export type SheetDraft = {
  fileName: string;
  fileRows: SheetRow[];
  sheet: Sheet;
  mapping: ColumnMapping;
  answers: Answers;
};

export type SheetFile = {
  draft: SheetDraft | null;
  error: SheetError | null;
  isReading: boolean;
  chooseFile: () => Promise<void>;
  setHasHeader: (hasHeader: boolean) => void;
  setColumnField: (columnIndex: number, field: ImportField | null) => void;
  addAnswers: (answers: Answers) => void;
};

function createDraft(fileName: string, fileRows: SheetRow[], hasHeader: boolean): SheetDraft {
  const sheet = createSheet(fileRows, hasHeader);
  return { fileName, fileRows, sheet, mapping: sheet.recognizedMapping, answers: {} };
}

export function useSheetFile(onLoad: (draft: SheetDraft) => void): SheetFile {
  const { files } = useServices();
  const [draft, setDraft] = useState<SheetDraft | null>(null);
  const [error, setError] = useState<SheetError | null>(null);
  const [isReading, setIsReading] = useState(false);

  function showError(cause: unknown): void {
    setDraft(null);
    setError(cause instanceof SheetError ? cause : new SheetError("unreadable"));
  }

  async function loadPickedFile(): Promise<void> {
    const file = await files.pickFile(SHEET_MIME_TYPES);
    if (!file) return;
    setIsReading(true);
    checkFileSize(file.size);
    const loadedDraft = createDraft(file.name, readRows(await file.readBytes()), true);
    setDraft(loadedDraft);
    setError(null);
    onLoad(loadedDraft);
  }

  async function chooseFile(): Promise<void> {
    await loadPickedFile().catch(showError);
    setIsReading(false);
  }

  function setHasHeader(hasHeader: boolean): void {
    if (!draft) return;
    try {
      setDraft(createDraft(draft.fileName, draft.fileRows, hasHeader));
    } catch (cause) {
      showError(cause);
    }
  }

  return {
    draft,
    error,
    isReading,
    chooseFile,
    setHasHeader,
    // An answer was given for the cells of the previous mapping.
    setColumnField: (columnIndex, field) =>
      setDraft(draft && { ...draft, mapping: assignColumn(draft.mapping, columnIndex, field), answers: {} }),
    addAnswers: (answers) => setDraft(draft && { ...draft, answers: { ...draft.answers, ...answers } }),
  };
}
