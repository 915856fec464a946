import { type ReactElement, useState } from "react";

import { hasNameColumn } from "@/domain/importing/columns";
import { useSheetFile } from "@/hooks/importing/use-sheet-file";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import type { ImportResult } from "@/state/importing/import-animals";

import { ColumnsStep } from "./columns-step";
import { FileErrorStep, IntroStep, ResultStep } from "./message-steps";
import { PreviewStep } from "./preview-step";

export function ImportScreen(): ReactElement {
  const { runWrite } = useWriteFeedback();
  const [isMapping, setIsMapping] = useState(false);
  const [result, setResult] = useState<ImportResult | null>(null);
  const file = useSheetFile(({ mapping }) => setIsMapping(!hasNameColumn(mapping)));
  const { draft, error } = file;

  function undoImport(): void {
    runWrite(() => {
      result?.undo();
      setResult(null);
    });
  }

  if (result) return <ResultStep counts={result.counts} onUndo={undoImport} />;
  if (error) return <FileErrorStep error={error} file={file} />;
  if (!draft) return <IntroStep file={file} />;
  if (isMapping) return <ColumnsStep draft={draft} file={file} onDone={() => setIsMapping(false)} />;
  return (
    <PreviewStep draft={draft} file={file} onEditColumns={() => setIsMapping(true)} onImport={setResult} />
  );
}
