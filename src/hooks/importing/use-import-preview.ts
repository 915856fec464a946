import { useMemo, useRef, useState } from "react";

import { parseAnimals } from "@/domain/importing/parse-animals";
import { listOpenQuestions, type Questions } from "@/domain/importing/sheet-conventions";
import { createSpeciesFinder } from "@/domain/importing/species-names";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useCatalog } from "@/hooks/guides/use-catalog";
import type { RemoteStatus } from "@/hooks/guides/use-remote-data";
import { useSetting } from "@/hooks/settings/use-setting";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { LAYOUT_TYPES } from "@/state/collection/layout-queries";
import {
  importAnimals,
  type ImportPreview,
  type ImportResult,
  previewImport,
  readImportTarget,
} from "@/state/importing/import-animals";

import type { SheetDraft } from "./use-sheet-file";

export type ImportPreviewState = ImportPreview & {
  questions: Questions;
  hasOpenQuestions: boolean;
  /** "ready" also when the sheet has no species column, and so needs no guides. */
  guideStatus: RemoteStatus;
  retryGuides: () => void;
  isImporting: boolean;
  confirmImport: () => void;
};

export function useImportPreview(
  { sheet, mapping, answers }: SheetDraft,
  onImport: (result: ImportResult) => void,
): ImportPreviewState {
  const store = useCollectionStore();
  const today = useToday();
  const preferredWeightUnit = useSetting("weightUnit");
  const { summaries, status, retry } = useCatalog();
  const { runWrite } = useWriteFeedback();
  const target = useCollectionQuery(LAYOUT_TYPES, readImportTarget);
  const [isImporting, setIsImporting] = useState(false);
  const isWritePending = useRef(false);

  const hasGuides = status === "ready";
  const findSpecies = useMemo(() => createSpeciesFinder(summaries), [summaries]);
  const { rows, questions } = useMemo(
    () => parseAnimals(sheet, { mapping, answers, today, preferredWeightUnit, findSpecies, hasGuides }),
    [sheet, mapping, answers, today, preferredWeightUnit, findSpecies, hasGuides],
  );
  const preview = useMemo(() => previewImport(target, rows, findSpecies), [target, rows, findSpecies]);

  function confirmImport(): void {
    if (isWritePending.current) return;
    isWritePending.current = true;
    setIsImporting(true);
    // The write is synchronous, so it waits until the button has drawn its spinner.
    setTimeout(() => {
      runWrite(() => onImport(importAnimals(store, rows, findSpecies)));
      isWritePending.current = false;
      setIsImporting(false);
    });
  }

  return {
    ...preview,
    questions,
    hasOpenQuestions: listOpenQuestions(questions, answers).length > 0,
    guideStatus: mapping.includes("species") ? status : "ready",
    retryGuides: retry,
    isImporting,
    confirmImport,
  };
}
